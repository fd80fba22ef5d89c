import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import DoorRow from "@/src/components/DoorRow";
import QueryState from "@/src/components/QueryState";
import { useDoors } from "@/src/lib/resources/doors";
import { useAppNavigation } from "@/src/lib/ui/navigation";

export default function OpenDoorsCard(): ReactElement {
  const { openScreen } = useAppNavigation();
  const doorsQuery = useDoors();
  return (
    <Card
      title="Doors"
      action={
        <Button
          label="All doors"
          variant="link"
          onPress={() => openScreen("Doors")}
        />
      }
    >
      <QueryState query={doorsQuery} isInline>
        {({ items }) => {
          const openDoors = items.filter((door) => door.isAllowed);
          return openDoors.length === 0 ? (
            <AppText variant="secondary">
              No door is open to you right now.
            </AppText>
          ) : (
            <DividedList>
              {openDoors.map((door) => (
                <DoorRow key={door.id} door={door} />
              ))}
            </DividedList>
          );
        }}
      </QueryState>
    </Card>
  );
}
