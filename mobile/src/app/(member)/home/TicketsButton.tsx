import type { ReactElement } from "react";
import Button from "@/src/components/Button";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useUsableTickets } from "@/src/lib/resources/tickets";

export default function TicketsButton(): ReactElement {
  const { openScreen } = useAppNavigation();
  const ticketCount = useUsableTickets().length;
  return (
    <Button
      label={ticketCount > 0 ? `My tickets · ${ticketCount}` : "My tickets"}
      variant="translucent"
      onPress={() => openScreen("Tickets")}
    />
  );
}
