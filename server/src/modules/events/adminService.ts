import type { EventInput, VenueEvent } from "@hotcue/core/api/events";
import { formatCount } from "@hotcue/core/labels";
import {
  hasEventEnded,
  validateEventCapacity,
  validateEventOpen,
  validateEventTimes,
} from "@hotcue/core/rules/events";
import { REFUND_MESSAGES } from "@hotcue/core/rules/paymentOutcome";
import type { AppContext } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import {
  assertNoRefusal,
  RefusalError,
  requireRecord,
} from "../../http/refusal.ts";
import {
  runAuditedTransaction,
  type RecordChange,
} from "../audit/auditedTransaction.ts";
import { describeChanges } from "../audit/describeChanges.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import { resolveImageId } from "../images/service.ts";
import { refundOrders } from "../orders/refundService.ts";
import { lockEvent, transitionOrders } from "../orders/seatRepository.ts";
import { listTicketHolderIds } from "../tickets/repository.ts";
import { sendTimeChangeJob } from "./jobs.ts";
import { insertEvent, updateEventRow, type EventRow } from "./repository.ts";
import { getEvent } from "./service.ts";
import { hasUnsettledRefund } from "./totalsRepository.ts";

const FIELD_LABELS = {
  title: "title",
  description: "description",
  startsAt: "start",
  endsAt: "end",
  priceCents: "price",
  capacity: "capacity",
  imageId: "image",
};

type EventChange = {
  transaction: Transaction;
  event: EventRow;
  now: Date;
  recordChange: RecordChange;
};

function changeEvent(
  context: AppContext,
  admin: SessionUser,
  eventId: string,
  applyChange: (change: EventChange) => Promise<void>,
): Promise<void> {
  const now = context.clock.getCurrentTime();
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const event = await lockEvent(transaction, eventId, now);
      await applyChange({
        transaction,
        event: requireRecord(event.archivedAt ? null : event, "event"),
        now,
        recordChange,
      });
    },
  );
}

export async function createEvent(
  context: AppContext,
  admin: SessionUser,
  { imageUrl, ...values }: EventInput,
): Promise<VenueEvent> {
  assertNoRefusal(400, validateEventTimes(values));
  const event = await runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      await recordChange(`Added event “${values.title}”`);
      return insertEvent(transaction, {
        ...values,
        imageId: await resolveImageId(transaction, imageUrl, "imageUrl"),
      });
    },
  );
  return getEvent(context, event.id);
}

export async function updateEvent(
  context: AppContext,
  admin: SessionUser,
  eventId: string,
  { imageUrl, ...values }: Partial<EventInput>,
): Promise<VenueEvent> {
  await changeEvent(
    context,
    admin,
    eventId,
    async ({ transaction, event, now, recordChange }) => {
      const changes = {
        ...values,
        imageId: await resolveImageId(transaction, imageUrl, "imageUrl"),
      };
      const changedFields = describeChanges(event, changes, FIELD_LABELS);
      if (!changedFields) return;
      const updatedEvent = { ...event, ...values };
      assertNoRefusal(400, validateEventTimes(updatedEvent));
      assertNoRefusal(
        409,
        validateEventCapacity(updatedEvent.capacity, event.sold + event.held),
      );
      await updateEventRow(transaction, eventId, changes);
      await recordChange(`Changed event “${event.title}”: ${changedFields}`);

      const isRescheduled =
        updatedEvent.startsAt !== event.startsAt ||
        updatedEvent.endsAt !== event.endsAt;
      if (
        isRescheduled &&
        !(hasEventEnded(event, now) && hasEventEnded(updatedEvent, now))
      ) {
        const holderIds = await listTicketHolderIds(transaction, eventId);
        await context.jobQueue.enqueueJobs(
          transaction,
          sendTimeChangeJob,
          holderIds.map((userId) => ({ userId, eventId })),
        );
      }
    },
  );
  return getEvent(context, eventId);
}

async function stopSales({
  transaction,
  event,
  now,
}: EventChange): Promise<void> {
  await updateEventRow(transaction, event.id, {
    cancelledAt: now.toISOString(),
  });
  await transitionOrders(
    transaction,
    { eventId: event.id, state: "pending" },
    { state: "failed", failureMessage: REFUND_MESSAGES.event_cancelled },
  );
}

export async function cancelEvent(
  context: AppContext,
  admin: SessionUser,
  eventId: string,
): Promise<VenueEvent> {
  await changeEvent(context, admin, eventId, async (change) => {
    const { transaction, event, recordChange } = change;
    if (event.cancelledAt) return;
    await stopSales(change);
    const orderCount = await refundOrders(
      context,
      transaction,
      { eventId, state: "paid" },
      "event_cancelled",
    );
    await recordChange(
      `Cancelled event “${event.title}” and refunded ${formatCount(orderCount, "order")}`,
    );
  });
  return getEvent(context, eventId);
}

export function archiveEvent(
  context: AppContext,
  admin: SessionUser,
  eventId: string,
): Promise<void> {
  return changeEvent(context, admin, eventId, async (change) => {
    const { transaction, event, now, recordChange } = change;
    const isOpen = validateEventOpen(event, now) === null;
    if (isOpen && event.sold > 0) {
      throw new RefusalError(409, {
        code: "event_has_tickets",
        message:
          "People hold tickets for this event. Cancel it first, which refunds and tells them.",
      });
    }
    if (await hasUnsettledRefund(transaction, eventId)) {
      throw new RefusalError(409, {
        code: "event_has_open_refunds",
        message:
          "Some refunds for this event haven't gone through yet. You can remove it once they have.",
      });
    }
    if (isOpen) await stopSales(change);
    await updateEventRow(transaction, eventId, {
      archivedAt: now.toISOString(),
    });
    await recordChange(`Removed event “${event.title}”`);
  });
}
