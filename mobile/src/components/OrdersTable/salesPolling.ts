import { SECOND_MS } from "@hotcue/core/time/units";

/** Query options that keep sales, arrivals and refund progress current. */
export const SALES_POLLING = { refetchInterval: 4 * SECOND_MS };
