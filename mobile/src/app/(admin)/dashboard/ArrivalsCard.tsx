import type { ArrivalTotals } from "@hotcue/core/api/dashboard";
import {
  getCalendarDate,
  getToday,
  getWallClockTime,
} from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import CountTiles from "@/src/components/CountTiles";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { arrivals: ArrivalTotals };

export default function ArrivalsCard({
  arrivals: { since, memberCount, guestCount, ticketCount },
}: Props): ReactElement {
  const venueTime = useVenueTime();
  const { timeZone } = venueTime;
  const isAfterMidnight =
    getCalendarDate(since, timeZone) < getToday(venueTime);
  return (
    <Card
      title={isAfterMidnight ? "Arrivals tonight" : "Arrivals today"}
      action={
        <AppText variant="secondary">
          {`Since ${getWallClockTime(since, timeZone)}${isAfterMidnight ? " yesterday" : ""}`}
        </AppText>
      }
      style={styles.card}
    >
      <CountTiles
        tiles={[
          {
            label: "Members",
            count: memberCount,
            icon: "credit-card",
            iconColor: "purple",
          },
          {
            label: "Guests",
            count: guestCount,
            icon: "users",
            iconColor: "action",
          },
          {
            label: "Tickets",
            count: ticketCount,
            icon: "tag",
            iconColor: "price",
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
