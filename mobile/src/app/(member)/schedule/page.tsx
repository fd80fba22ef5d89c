export default function SchedulePage(): null {
  return null;
}
