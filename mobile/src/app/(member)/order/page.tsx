export default function OrderPage(): null {
  return null;
}
