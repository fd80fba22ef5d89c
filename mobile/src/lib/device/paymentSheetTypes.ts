/**
 * "closed": the buyer closed the payment page without finishing.
 * "dismissed": the app is in front again without a redirect, and the page may still be open behind it.
 * "returned": the page navigated back to the app, and only the processor knows the payment's state.
 */
export type PaymentSheetResult = "closed" | "dismissed" | "returned";

export type PaymentSheetRequest = { orderId: string; checkoutUrl: string };
