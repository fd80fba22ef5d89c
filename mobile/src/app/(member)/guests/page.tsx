export default function GuestsPage(): null {
  return null;
}
