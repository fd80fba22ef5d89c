import type { OrderInput } from "@hotcue/core/api/orders";
import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser";
import type {
  PaymentSheetRequest,
  PaymentSheetResult,
} from "@/src/lib/device/paymentSheetTypes";

export const CHECKOUT_CLIENT: OrderInput["client"] = "native";

export async function openPaymentSheet({
  orderId,
  checkoutUrl,
}: PaymentSheetRequest): Promise<PaymentSheetResult> {
  const { type } = await openAuthSessionAsync(
    checkoutUrl,
    `hotcue://orders/${orderId}`,
    {
      // iOS: a session that shares cookies starts with a system prompt about signing in.
      preferEphemeralSession: true,
      // Android: keeps the page open while the buyer approves the payment in a banking app.
      showInRecents: true,
    },
  );
  if (type === "success") return "returned";
  // Android reports DISMISS whenever the app becomes active, whether or not the page was closed.
  return type === WebBrowserResultType.CANCEL ? "closed" : "dismissed";
}
