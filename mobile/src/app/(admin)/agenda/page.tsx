import { studioEndpoints } from "@hotcue/core/api/studios";
import { getToday } from "@hotcue/core/time/venueTime";
import { useState, type ReactElement } from "react";
import CloseStudioModal from "@/src/app/(admin)/agenda/CloseStudioModal";
import ClosuresCard from "@/src/app/(admin)/agenda/ClosuresCard";
import DayAgenda from "@/src/app/(admin)/agenda/DayAgenda";
import DayPicker from "@/src/app/(admin)/agenda/DayPicker";
import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

export default function AdminAgendaPage(): ReactElement {
  const { openScreen } = useAppNavigation();
  const today = getToday(useVenueTime());
  const [date, setDate] = useState(today);
  const [isClosing, setIsClosing] = useState(false);
  const studiosQuery = useEndpointQuery(studioEndpoints.list, {});
  const studios = studiosQuery.data?.items ?? [];

  return (
    <Screen
      title="Studio agenda"
      width="wide"
      action={
        studios.length > 0 && (
          <Button
            label="Close a studio"
            icon="slash"
            onPress={() => setIsClosing(true)}
          />
        )
      }
    >
      <QueryState query={studiosQuery}>
        {() =>
          studios.length > 0 ? (
            <>
              <DayPicker value={date} today={today} onChange={setDate} />
              <DayAgenda date={date} studios={studios} />
              <ClosuresCard />
            </>
          ) : (
            <EmptyState
              icon="mic"
              title="No studios yet"
              message="Add a studio, and its bookings show here day by day."
            >
              <Button
                label="Go to studios"
                onPress={() => openScreen("AdminStudios")}
              />
            </EmptyState>
          )
        }
      </QueryState>
      {isClosing && (
        <CloseStudioModal
          studios={studios}
          date={date < today ? today : date}
          onClose={() => setIsClosing(false)}
        />
      )}
    </Screen>
  );
}
