export default function AdminAgendaPage(): null {
  return null;
}
