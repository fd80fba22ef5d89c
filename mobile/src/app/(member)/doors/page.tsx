import type { ReactElement } from "react";
import Card from "@/src/components/Card";
import DoorRow from "@/src/components/DoorRow";
import EmptyState from "@/src/components/EmptyState";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import { useDoors } from "@/src/lib/resources/doors";
import { useIsOffline } from "@/src/stores/connectivity";

export default function DoorsPage(): ReactElement {
  const doorsQuery = useDoors();
  const isOffline = useIsOffline();
  return (
    <Screen title="Doors">
      <QueryState query={doorsQuery}>
        {({ items: doors }) =>
          doors.length === 0 ? (
            <EmptyState
              icon="key"
              title="No doors yet"
              message="Doors appear here once staff connect them."
            />
          ) : (
            doors.map((door) => (
              <Card
                key={door.id}
                tone={door.isAllowed && !isOffline ? "success" : "neutral"}
              >
                <DoorRow door={door} />
              </Card>
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
