import type { EventTotals, VenueEvent } from "@hotcue/core/api/events";
import { formatCount, formatNumber } from "@hotcue/core/labels";
import { formatMoney } from "@hotcue/core/money";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import ProgressBar from "@/src/components/ProgressBar";
import Row from "@/src/components/Row";
import { typography } from "@/src/constants/typography";
import { useProfile } from "@/src/lib/resources/profile";

type Props = { event: VenueEvent; totals: EventTotals };

type Total = {
  title: string;
  figure: string;
  caption: string;
  progress?: { value: number; max: number };
};

function listTotals({ event, totals }: Props, currency: string): Total[] {
  const { ticketCount, checkedInCount, refundCounts } = totals;
  const heldSeatCount = event.capacity - event.sold - event.seatsLeft;
  const unsettledCount = refundCounts.pending + refundCounts.failed;
  return [
    {
      title: "Revenue",
      figure: formatMoney(totals.revenueCents, currency),
      caption: `${formatCount(totals.paidOrderCount, "order")}, after refunds and before card fees`,
    },
    {
      title: "Refunded",
      figure: formatMoney(totals.refundedCents, currency),
      caption: `${formatCount(refundCounts.succeeded, "card refund")} done, ${unsettledCount} outstanding`,
    },
    {
      title: "Tickets",
      figure: `${formatNumber(ticketCount)} of ${formatNumber(event.capacity)}`,
      progress: { value: ticketCount, max: event.capacity },
      caption: `${totals.complimentaryTicketCount} on the guest list · ${formatCount(heldSeatCount, "seat")} held in checkout`,
    },
    {
      title: "Checked in",
      figure: `${formatNumber(checkedInCount)} of ${formatNumber(ticketCount)}`,
      progress: { value: checkedInCount, max: ticketCount },
      caption: `${formatCount(ticketCount - checkedInCount, "ticket")} not used`,
    },
  ];
}

export default function TotalsTab(props: Props): ReactElement {
  const { currency } = useProfile().venue;
  return (
    <Row gap="md" isWrapping>
      {listTotals(props, currency).map(
        ({ title, figure, caption, progress }) => (
          <Card key={title} role="group" aria-label={title} style={styles.tile}>
            <AppText variant="overline" color="textSecondary">
              {title}
            </AppText>
            <AppText style={typography.hero}>{figure}</AppText>
            {progress && <ProgressBar label={title} {...progress} />}
            <AppText variant="secondary">{caption}</AppText>
          </Card>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: "stretch", flexBasis: "40%", flexGrow: 1, minWidth: 260 },
});
