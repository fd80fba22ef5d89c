export const TEST_CARDS = {
  succeeding: "4242424242424242",
  declined: "4000000000000002",
};

/** Returns the processor's text for a refused `cardNumber`, or null when the charge succeeds. */
export function getDeclineMessage(cardNumber: string): string | null {
  const digits = cardNumber.replace(/[\s-]/g, "");
  if (digits === TEST_CARDS.succeeding) return null;
  return digits === TEST_CARDS.declined
    ? "Your card was declined."
    : "Your card number is incorrect.";
}
