import type { OrderFilter } from "@hotcue/core/api/orders";
import { ORDER_STATE_LABELS, REFUND_STATE_LABELS } from "@hotcue/core/labels";
import { formatDecimalAmount } from "@hotcue/core/money";
import { formatSpreadsheetDateTime } from "@hotcue/core/time/format";
import type { FastifyReply } from "fastify";
import type { Readable } from "node:stream";
import type { AppContext } from "../../context.ts";
import { streamCsv } from "../../http/csvExport.ts";
import { listAdminOrders } from "./adminService.ts";

export function exportOrders(
  context: AppContext,
  reply: FastifyReply,
  filter: OrderFilter,
): Promise<Readable> {
  const { timeZone } = context.config.venue;
  return streamCsv(reply, {
    fileName: "orders",
    loadPage: (pageQuery) =>
      listAdminOrders(context, { ...filter, ...pageQuery }),
    columns: {
      Ordered: (order) => formatSpreadsheetDateTime(order.createdAt, timeZone),
      Event: (order) => order.event.title,
      "Event start": (order) =>
        formatSpreadsheetDateTime(order.event.startsAt, timeZone),
      Buyer: (order) => order.buyerName,
      "E-mail": (order) => order.buyerEmail,
      Tickets: (order) => order.quantity,
      Amount: (order) => formatDecimalAmount(order.amountCents, order.currency),
      Currency: (order) => order.currency,
      Status: (order) => ORDER_STATE_LABELS[order.state],
      Refund: (order) =>
        order.refundState && REFUND_STATE_LABELS[order.refundState],
      "Guest list": (order) => (order.isComplimentary ? "Yes" : "No"),
      "Payment reference": (order) => order.paymentIntentId,
    },
  });
}
