export default function AdminMembersPage(): null {
  return null;
}
