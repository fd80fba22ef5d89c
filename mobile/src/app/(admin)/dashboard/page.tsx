export default function AdminDashboardPage(): null {
  return null;
}
