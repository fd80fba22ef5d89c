import { adminDoorEndpoints } from "@hotcue/core/api/doors";
import { MAX_PAGE_SIZE } from "@hotcue/core/api/paging";
import { adminStudioEndpoints, type Studio } from "@hotcue/core/api/studios";
import type { ReactElement } from "react";
import AdminResourcePage from "@/src/components/AdminResourcePage";
import Badge from "@/src/components/Badge";
import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import QueryState from "@/src/components/QueryState";
import SelectField from "@/src/components/SelectField";
import TextField from "@/src/components/TextField";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { listRecordOptions } from "@/src/lib/ui/options";

export default function AdminStudiosPage(): ReactElement {
  const { openScreen } = useAppNavigation();
  const doorsQuery = useEndpointQuery(adminDoorEndpoints.list, {
    query: { limit: MAX_PAGE_SIZE },
  });

  function renderDoor({ doorId }: Studio): ReactElement | string {
    if (!doorsQuery.data) return "";
    const door = doorsQuery.data.items.find(({ id }) => id === doorId);
    return door?.name ?? <Badge label="Door removed" tone="warning" />;
  }

  return (
    <AdminResourcePage
      title="Studios"
      noun="studio"
      endpoints={adminStudioEndpoints}
      columns={[
        { title: "Name", renderCell: (studio) => studio.name },
        { title: "Door", renderCell: renderDoor },
      ]}
      secondaryActions={
        <Button
          label="Agenda"
          icon="clock"
          variant="secondary"
          onPress={() => openScreen("AdminAgenda")}
        />
      }
      getItemName={(studio) => studio.name}
      getFormValues={(studio) => ({
        name: studio?.name ?? "",
        doorId: studio?.doorId ?? "",
      })}
      renderFields={({ control }) => (
        <>
          <TextField
            control={control}
            name="name"
            label="Name"
            hint="What members see when they book, such as Studio A."
          />
          <QueryState query={doorsQuery} isInline>
            {({ items }) => (
              <SelectField
                control={control}
                name="doorId"
                label="Door"
                hint={
                  items.length > 0
                    ? "The door that a booking of this studio unlocks."
                    : "Add a door under Doors and locks first."
                }
                options={listRecordOptions(items)}
              />
            )}
          </QueryState>
        </>
      )}
      removalMessage="Its current and upcoming bookings are cancelled, and those members get an e-mail. Past bookings are kept. To pause it instead, close it from the studio agenda."
      empty={
        <EmptyState
          icon="mic"
          title="No studios yet"
          message="Add each room that members can book, with the door that leads to it."
        />
      }
    />
  );
}
