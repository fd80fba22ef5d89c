export default function NextBookingCard(): null {
  return null;
}
