export default function TicketsPage(): null {
  return null;
}
