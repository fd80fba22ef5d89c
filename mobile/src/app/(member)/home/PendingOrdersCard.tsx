export default function PendingOrdersCard(): null {
  return null;
}
