export default function AdminSchedulePage(): null {
  return null;
}
