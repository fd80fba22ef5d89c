export default function AdminStatusPage(): null {
  return null;
}
