import { adminUserEndpoints } from "@hotcue/core/api/users";
import { formatUserName } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import DoorConditionsCard from "@/src/app/(admin)/memberDetail/DoorConditionsCard";
import MemberHistory from "@/src/app/(admin)/memberDetail/MemberHistory";
import ProfileCard from "@/src/app/(admin)/memberDetail/ProfileCard";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import { spacing } from "@/src/constants/layout";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useScreenParams } from "@/src/lib/navigation";
import { useLayout } from "@/src/lib/useLayout";

export default function AdminMemberDetailPage(): ReactElement {
  const { userId } = useScreenParams<"AdminMemberDetail">();
  const { isCompact } = useLayout();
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
            <View style={[styles.cards, !isCompact && styles.columns]}>
              <View style={!isCompact && styles.profile}>
                <ProfileCard member={member} />
              </View>
              <View style={!isCompact && styles.doors}>
                <DoorConditionsCard userId={member.id} />
              </View>
            </View>
            <MemberHistory key={member.id} userId={member.id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  columns: { flexDirection: "row" },
  profile: { flex: 2 },
  doors: { flex: 3 },
});
