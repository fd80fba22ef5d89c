export default function EventsPage(): null {
  return null;
}
