import type { AdminBooking } from "@hotcue/core/api/bookings";
import type { Studio } from "@hotcue/core/api/studios";
import { useState, type ReactElement } from "react";
import CancelBookingModal from "@/src/app/(admin)/agenda/CancelBookingModal";
import StudioAgendaCard from "@/src/app/(admin)/agenda/StudioAgendaCard";
import TimelineCard from "@/src/app/(admin)/agenda/TimelineCard";
import { useDayAgenda } from "@/src/app/(admin)/agenda/useDayAgenda";
import ColumnGrid from "@/src/components/ColumnGrid";
import QueryState from "@/src/components/QueryState";
import { useLayout } from "@/src/lib/ui/useLayout";

type Props = { date: string; studios: readonly Studio[] };

export default function DayAgenda({ date, studios }: Props): ReactElement {
  const agendaQuery = useDayAgenda(date, studios);
  const columnCount = Math.min(useLayout().columnCount, studios.length);
  const [bookingToCancel, setBookingToCancel] = useState<AdminBooking>();
  return (
    <>
      <QueryState query={agendaQuery}>
        {(agendas) => (
          <>
            <TimelineCard date={date} agendas={agendas} />
            <ColumnGrid columnCount={columnCount}>
              {agendas.map((agenda) => (
                <StudioAgendaCard
                  key={agenda.id}
                  date={date}
                  agenda={agenda}
                  onCancel={setBookingToCancel}
                />
              ))}
            </ColumnGrid>
          </>
        )}
      </QueryState>
      {bookingToCancel && (
        <CancelBookingModal
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(undefined)}
        />
      )}
    </>
  );
}
