export default function AdminMemberDetailPage(): null {
  return null;
}
