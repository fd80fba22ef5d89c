export default function AdminLogsPage(): null {
  return null;
}
