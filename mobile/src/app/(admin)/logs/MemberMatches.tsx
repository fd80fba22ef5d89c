import { adminUserEndpoints } from "@hotcue/core/api/users";
import { formatUserName } from "@hotcue/core/labels";
import { keepPreviousData } from "@tanstack/react-query";
import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import ListRow from "@/src/components/ListRow";
import QueryState from "@/src/components/QueryState";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";

const MAX_MATCH_COUNT = 5;

type Props = {
  search: string;
  onSelect: (member: { id: string; name: string }) => void;
};

export default function MemberMatches({
  search,
  onSelect,
}: Props): ReactElement {
  const query = useEndpointQuery<typeof adminUserEndpoints.list>(
    adminUserEndpoints.list,
    { query: { search, limit: MAX_MATCH_COUNT } },
    { placeholderData: keepPreviousData },
  );
  return (
    <Card tone="info">
      <QueryState query={query} isInline>
        {({ items, nextCursor }) => (
          <DividedList>
            {items.map((user) => (
              <ListRow
                key={user.id}
                title={formatUserName(user)}
                subtitle={user.displayName && user.email}
                onPress={() =>
                  onSelect({ id: user.id, name: formatUserName(user) })
                }
              />
            ))}
            {items.length === 0 && (
              <AppText variant="secondary">
                No member has that name or e-mail. To find a guest, search for
                their host.
              </AppText>
            )}
            {nextCursor !== undefined && (
              <AppText variant="secondary">
                More members match. Keep typing.
              </AppText>
            )}
          </DividedList>
        )}
      </QueryState>
    </Card>
  );
}
