import type { Order } from "@hotcue/core/api/orders";
import { formatCount } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import Divider from "@/src/components/Divider";
import EventArtwork from "@/src/components/EventArtwork";
import EventTimeRow from "@/src/components/EventTimeRow";
import Row from "@/src/components/Row";
import { formatPrice } from "@/src/lib/resources/events";

type Props = { order: Order };

export default function OrderSummaryCard({ order }: Props): ReactElement {
  return (
    <Card
      title={order.event.title}
      media={<EventArtwork event={order.event} style={styles.artwork} />}
    >
      <EventTimeRow event={order.event} />
      <Divider />
      <Row justify="space-between">
        <AppText variant="rowTitle">
          {formatCount(order.quantity, "ticket")}
        </AppText>
        <AppText variant="price" color="price">
          {formatPrice(order.amountCents, order.currency)}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ artwork: { height: 120 } });
