import { adminUserEndpoints, type AdminUser } from "@hotcue/core/api/users";
import { formatUserName, USER_STATUS_LABELS } from "@hotcue/core/labels";
import { CommonActions, useNavigation } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import ImportDialog from "@/src/app/(admin)/members/ImportDialog";
import MemberFilters, {
  parseFilter,
} from "@/src/app/(admin)/members/MemberFilters";
import MemberLink from "@/src/app/(admin)/members/MemberLink";
import Badge from "@/src/components/Badge";
import Button from "@/src/components/Button";
import DataTable from "@/src/components/DataTable";
import type { Column } from "@/src/components/DataTable/types";
import EmptyState from "@/src/components/EmptyState";
import ExportButton from "@/src/components/ExportButton";
import IconButton from "@/src/components/IconButton";
import MemberDialog, {
  type MemberDialogState,
} from "@/src/components/MemberDialog";
import Screen from "@/src/components/Screen";
import { USER_STATUS_TONES } from "@/src/constants/statusTones";
import { usePagedQuery } from "@/src/lib/api/paging";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { formatExpiry } from "@/src/lib/resources/members";
import { useScreenParams } from "@/src/lib/ui/navigation";

const COLUMNS: Column<AdminUser>[] = [
  {
    title: "Name",
    flex: 2,
    renderCell: (member) => <MemberLink member={member} />,
  },
  { title: "E-mail", flex: 2.4, renderCell: (member) => member.email },
  { title: "Tier", flex: 1.1, renderCell: (member) => member.tierName },
  {
    title: "Status",
    flex: 1.25,
    renderCell: ({ status }) => (
      <Badge
        label={USER_STATUS_LABELS[status]}
        tone={USER_STATUS_TONES[status]}
      />
    ),
  },
  { title: "Valid through", flex: 1.2, renderCell: formatExpiry },
];

export default function AdminMembersPage(): ReactElement {
  const navigation = useNavigation();
  const filter = parseFilter(useScreenParams<"AdminMembers">().filter);
  const [search, setSearch] = useState("");
  const [dialogState, setDialogState] = useState<MemberDialogState>();
  const [isImportOpen, setIsImportOpen] = useState(false);
  const input = { query: { search, filter } };
  const source = usePagedQuery(adminUserEndpoints.list, input);
  const { data: counts } = useEndpointQuery<
    typeof adminUserEndpoints.getCounts
  >(
    adminUserEndpoints.getCounts,
    { query: { search } },
    { placeholderData: keepPreviousData },
  );

  return (
    <Screen
      title="Members"
      width="wide"
      secondaryActions={[
        <Button
          key="import"
          label="Import"
          icon="upload"
          variant="secondary"
          onPress={() => setIsImportOpen(true)}
        />,
        <ExportButton
          key="export"
          endpoint={adminUserEndpoints.export}
          input={input}
          fileName="members"
        />,
      ]}
      action={
        <Button
          label="Add member"
          icon="plus"
          onPress={() => setDialogState({ action: "add" })}
        />
      }
    >
      <MemberFilters
        filter={filter}
        counts={counts}
        onFilter={(nextFilter) =>
          navigation.dispatch(CommonActions.setParams({ filter: nextFilter }))
        }
        onSearch={setSearch}
      />
      <DataTable
        label="Members"
        source={source}
        columns={COLUMNS}

        totalRowCount={counts?.[filter ?? "all"]}
        renderActions={(member) => (
          <IconButton
            icon="edit"
            label={`Edit ${formatUserName(member)}`}
            onPress={() => setDialogState({ action: "edit", member })}
          />
        )}
        empty={
          <EmptyState
            icon="users"
            title="No members match"
            message={
              search
                ? "Check the spelling, or try part of the name or address."
                : "Choose All to see everyone."
            }
          />
        }
      />
      <MemberDialog state={dialogState} onChange={setDialogState} />
      {isImportOpen && <ImportDialog onClose={() => setIsImportOpen(false)} />}
    </Screen>
  );
}
