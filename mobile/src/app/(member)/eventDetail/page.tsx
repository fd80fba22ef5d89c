export default function EventDetailPage(): null {
  return null;
}
