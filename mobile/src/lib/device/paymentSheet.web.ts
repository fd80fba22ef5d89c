import type { OrderInput } from "@hotcue/core/api/orders";
import type {
  PaymentSheetRequest,
  PaymentSheetResult,
} from "@/src/lib/device/paymentSheetTypes";

export const CHECKOUT_CLIENT: OrderInput["client"] = "browser";

/** Redirects this tab. Resolves only if the browser restores the app from its back/forward cache. */
export function openPaymentSheet({
  checkoutUrl,
}: PaymentSheetRequest): Promise<PaymentSheetResult> {
  return new Promise((resolve) => {
    window.addEventListener("pageshow", () => resolve("returned"), {
      once: true,
    });
    window.location.assign(checkoutUrl);
  });
}
