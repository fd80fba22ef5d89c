import { adminDoorEndpoints, type Door } from "@hotcue/core/api/doors";
import type { ReactElement } from "react";
import DoorAvailabilityButton from "@/src/app/(admin)/doors/DoorAvailabilityButton";
import LockField from "@/src/app/(admin)/doors/LockField";
import AdminResourcePage from "@/src/components/AdminResourcePage";
import Badge from "@/src/components/Badge";
import AnnotatedCell from "@/src/components/DataTable/AnnotatedCell";
import type { Column } from "@/src/components/DataTable/types";
import EmptyState from "@/src/components/EmptyState";
import TextField from "@/src/components/TextField";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";

function renderStatus({ disabledReason }: Door): ReactElement {
  if (disabledReason === null) return <Badge label="Enabled" tone="success" />;
  return (
    <AnnotatedCell note={disabledReason}>
      <Badge label="Disabled" tone="danger" />
    </AnnotatedCell>
  );
}

export default function AdminDoorsPage(): ReactElement {
  const locksQuery = useEndpointQuery(adminDoorEndpoints.listLockDevices, {});
  const columns: Column<Door>[] = [
    { title: "Name", renderCell: (door) => door.name },
    {
      title: "Lock",
      renderCell: ({ lockDeviceId }) =>
        locksQuery.data?.items.find(({ id }) => id === lockDeviceId)?.name ??
        lockDeviceId,
    },
    { title: "Status", flex: 1.5, renderCell: renderStatus },
  ];

  return (
    <AdminResourcePage
      title="Doors and locks"
      noun="door"
      endpoints={adminDoorEndpoints}
      columns={columns}
      getItemName={(door) => door.name}
      getFormValues={(door) => ({
        name: door?.name ?? "",
        lockDeviceId: door?.lockDeviceId ?? "",
      })}
      renderFields={({ control }) => (
        <>
          <TextField
            control={control}
            name="name"
            label="Name"
            hint="What members see, such as Front door."
          />
          <LockField control={control} locksQuery={locksQuery} />
        </>
      )}
      renderActions={(door) => <DoorAvailabilityButton door={door} />}
      removalMessage="It leaves every tier, and nobody can unlock it from the app. To close it for a while, disable it instead. Its unlock log is kept."
      empty={
        <EmptyState
          icon="key"
          title="No doors yet"
          message="Add each door that has a smart lock, then include it in a tier."
        />
      }
    />
  );
}
