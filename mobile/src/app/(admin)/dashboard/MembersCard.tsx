import type { UserCounts } from "@hotcue/core/api/users";
import { formatNumber } from "@hotcue/core/labels";
import { EXPIRING_SOON_DAYS } from "@hotcue/core/rules/membershipChange";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import ListRow from "@/src/components/ListRow";
import QueryState from "@/src/components/QueryState";
import { useAppNavigation } from "@/src/lib/ui/navigation";

const ROWS = [
  {
    filter: "pending",
    title: "Pending",
    subtitle: "Have an account but no tier yet",
  },
  {
    filter: "expiring",
    title: "Expiring soon",
    subtitle: `End within ${EXPIRING_SOON_DAYS} days`,
  },
] as const;

type Props = { query: UseQueryResult<UserCounts> };

export default function MembersCard({ query }: Props): ReactElement {
  const { openScreen } = useAppNavigation();
  return (
    <Card
      title="Memberships"
      action={
        query.data && (
          <AppText variant="secondary">{`${formatNumber(query.data.active)} active`}</AppText>
        )
      }
    >
      <QueryState query={query} isInline>
        {(userCounts) => (
          <DividedList>
            {ROWS.map(({ filter, title, subtitle }) => (
              <ListRow
                key={filter}
                title={title}
                subtitle={subtitle}
                onPress={() => openScreen("AdminMembers", { filter })}
              >
                <AppText
                  variant="price"
                  color={userCounts[filter] > 0 ? "price" : "textSecondary"}
                >
                  {formatNumber(userCounts[filter])}
                </AppText>
              </ListRow>
            ))}
          </DividedList>
        )}
      </QueryState>
    </Card>
  );
}
