import type { AppContext } from "../../context.ts";
import type { PaymentGateway } from "../../gateways/payment/paymentGateway.ts";
import { RefusalError } from "../../http/refusal.ts";

export function requirePaymentGateway({
  paymentGateway,
}: AppContext): PaymentGateway {
  if (!paymentGateway)
    throw new RefusalError(409, {
      code: "payments_not_configured",
      message: "Card payments aren't set up yet. Please ask staff.",
    });
  return paymentGateway;
}

/** Runs `sendRequest`, and converts its failure to a logged 503 refusal. */
export async function callPaymentGateway<Result>(
  context: AppContext,
  sendRequest: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result> {
  const gateway = requirePaymentGateway(context);
  try {
    return await sendRequest(gateway);
  } catch (error) {
    context.logger.warn({ err: error }, "payment gateway call failed");
    throw new RefusalError(503, {
      code: "payments_unavailable",
      message:
        "The payment service is not answering. Please try again in a moment.",
    });
  }
}
