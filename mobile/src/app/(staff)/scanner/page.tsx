export default function ScannerPage(): null {
  return null;
}
