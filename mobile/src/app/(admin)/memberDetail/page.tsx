import { adminUserEndpoints } from "@hotcue/core/api/users";
import { formatUserName } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import DoorConditionsCard from "@/src/app/(admin)/memberDetail/DoorConditionsCard";
import MemberHistory from "@/src/app/(admin)/memberDetail/MemberHistory";
import ProfileCard from "@/src/app/(admin)/memberDetail/ProfileCard";
import CardColumns from "@/src/components/CardColumns";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useScreenParams } from "@/src/lib/ui/navigation";

export default function AdminMemberDetailPage(): ReactElement {
  const { userId } = useScreenParams<"AdminMemberDetail">();
  const query = useEndpointQuery(adminUserEndpoints.get, {
    params: { id: userId },
  });
  return (
    <Screen
      title={query.data ? formatUserName(query.data) : "Member"}
      width="wide"
    >
      <QueryState query={query}>
        {(member) => (
          <>
            <CardColumns weights={[2, 3]}>
              <ProfileCard member={member} />
              <DoorConditionsCard userId={member.id} />
            </CardColumns>
            <MemberHistory key={member.id} userId={member.id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
