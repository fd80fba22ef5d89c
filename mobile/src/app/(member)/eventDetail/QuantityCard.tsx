import { SEAT_HOLD_MINUTES } from "@hotcue/core/rules/orders";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Checkout } from "@/src/app/(member)/eventDetail/useCheckout";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import Divider from "@/src/components/Divider";
import Row from "@/src/components/Row";
import Stepper from "@/src/components/Stepper";
import { formatPrice } from "@/src/lib/resources/events";
import { useProfile } from "@/src/lib/resources/profile";

type Props = { priceCents: number; checkout: Checkout };

export default function QuantityCard({
  priceCents,
  checkout,
}: Props): ReactElement {
  const { currency } = useProfile().venue;
  return (
    <Card>
      <Row isWrapping justify="space-between">
        <View>
          <AppText variant="rowTitle">Entry</AppText>
          <AppText variant="price" color="price">
            {formatPrice(priceCents, currency)}
          </AppText>
        </View>
        <Stepper
          label="quantity"
          value={checkout.quantity}
          min={1}
          max={checkout.maxQuantity}
          onChange={checkout.setQuantity}
        />
      </Row>
      {priceCents > 0 && (
        <>
          <Divider />
          <Row justify="space-between">
            <AppText variant="rowTitle">Total</AppText>
            <AppText variant="rowTitle">
              {formatPrice(checkout.totalCents, currency)}
            </AppText>
          </Row>
          <AppText variant="secondary">{`We hold your seats for ${SEAT_HOLD_MINUTES} minutes while you pay.`}</AppText>
        </>
      )}
    </Card>
  );
}
