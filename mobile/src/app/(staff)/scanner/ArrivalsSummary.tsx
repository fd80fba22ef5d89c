import { checkInEndpoints, type Arrivals } from "@hotcue/core/api/checkIn";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import ProgressBar from "@/src/components/ProgressBar";
import QueryState from "@/src/components/QueryState";
import Row from "@/src/components/Row";
import { spacing } from "@/src/constants/layout";
import { callEndpoint } from "@/src/lib/api/client";
import { printHtml } from "@/src/lib/device/print";
import { useProfile } from "@/src/lib/resources/profile";
import { renderDoorListHtml } from "@/src/lib/scanner/doorListHtml";
import { formatArrivalCounts } from "@/src/lib/scanner/scanText";

type Props = { query: UseQueryResult<Arrivals> };

export default function ArrivalsSummary({ query }: Props): ReactElement {
  const { venue } = useProfile();

  async function printDoorList(): Promise<void> {
    const doorList = await callEndpoint(checkInEndpoints.getDoorList, {});
    await printHtml(renderDoorListHtml(doorList, venue));
  }

  return (
    <View style={styles.summary}>
      <AppText variant="cardTitle">Arrivals</AppText>
      <QueryState query={query} isInline>
        {({ events, guests }) =>
          [...events, { ...guests, id: "guests", title: "Today's guests" }].map(
            (group) => (
              <View key={group.id} style={styles.group}>
                <Row>
                  <AppText variant="bodyStrong" style={styles.title}>
                    {group.title}
                  </AppText>
                  <AppText variant="secondary">
                    {formatArrivalCounts(group)}
                  </AppText>
                </Row>
                <ProgressBar
                  label={group.title}
                  value={group.arrivedCount}
                  max={group.expectedCount}
                  color="success"
                />
              </View>
            ),
          )
        }
      </QueryState>
      <Button
        label="Print door list"
        icon="printer"
        variant="secondary"
        isOnlineOnly
        onPress={printDoorList}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingBottom: spacing.md },
  group: { gap: spacing.sm },
  title: { flex: 1 },
});
