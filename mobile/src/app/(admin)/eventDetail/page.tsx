export default function AdminEventDetailPage(): null {
  return null;
}
