export default function TicketsButton(): null {
  return null;
}
