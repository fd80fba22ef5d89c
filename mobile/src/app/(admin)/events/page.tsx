export default function AdminEventsPage(): null {
  return null;
}
