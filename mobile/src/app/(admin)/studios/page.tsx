export default function AdminStudiosPage(): null {
  return null;
}
