export default function BookingsPage(): null {
  return null;
}
