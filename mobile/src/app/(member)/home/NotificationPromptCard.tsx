export default function NotificationPromptCard(): null {
  return null;
}
