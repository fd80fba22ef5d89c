export default function DeleteAccountCard(): null {
  return null;
}
