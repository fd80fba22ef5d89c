import type { AdminBooking } from "@hotcue/core/api/bookings";
import type { Studio } from "@hotcue/core/api/studios";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import CancelBookingModal from "@/src/app/(admin)/agenda/CancelBookingModal";
import StudioAgendaCard from "@/src/app/(admin)/agenda/StudioAgendaCard";
import TimelineCard from "@/src/app/(admin)/agenda/TimelineCard";
import { useDayAgenda } from "@/src/app/(admin)/agenda/useDayAgenda";
import QueryState from "@/src/components/QueryState";
import { spacing } from "@/src/constants/layout";
import { useLayout } from "@/src/lib/useLayout";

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
            <View style={styles.grid}>
              {agendas.map((agenda) => (
                <View
                  key={agenda.id}
                  style={[styles.cell, { width: `${100 / columnCount}%` }]}
                >
                  <StudioAgendaCard
                    date={date}
                    agenda={agenda}
                    onCancel={setBookingToCancel}
                  />
                </View>
              ))}
            </View>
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

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
