/**
 * "closed": the buyer closed the payment page without finishing.
 * "unknown": the app is in front again, and only the processor knows the payment's state.
 */
export type PaymentSheetResult = "closed" | "unknown";

export type PaymentSheetRequest = { orderId: string; checkoutUrl: string };
