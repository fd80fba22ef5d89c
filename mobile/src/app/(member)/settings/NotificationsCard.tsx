export default function NotificationsCard(): null {
  return null;
}
