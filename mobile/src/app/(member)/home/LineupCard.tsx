export default function LineupCard(): null {
  return null;
}
