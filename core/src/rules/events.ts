import type { Refusal } from "../model.ts";

export type EventLifetime = { endsAt: string; cancelledAt: string | null };

export function hasEventEnded(event: { endsAt: string }, now: Date): boolean {
  return Date.parse(event.endsAt) <= now.getTime();
}

/** An event is open for sales and transfers until it ends or is cancelled. */
export function validateEventOpen(
  event: EventLifetime,
  now: Date,
): Refusal<"event_cancelled" | "event_ended"> | null {
  if (event.cancelledAt !== null)
    return { code: "event_cancelled", message: "This event was cancelled." };
  return hasEventEnded(event, now)
    ? { code: "event_ended", message: "This event has ended." }
    : null;
}

export function validateEventTimes({
  startsAt,
  endsAt,
}: {
  startsAt: string;
  endsAt: string;
}): Refusal | null {
  return Date.parse(startsAt) < Date.parse(endsAt)
    ? null
    : {
        code: "invalid_time_range",
        message: "The end must be after the start.",
        field: "endsAt",
      };
}

export function validateEventCapacity(
  capacity: number,
  takenSeatCount: number,
): Refusal | null {
  if (capacity >= takenSeatCount) return null;
  return {
    code: "capacity_too_low",
    message: `Capacity can't be below the ${takenSeatCount} seats already sold or held.`,
    field: "capacity",
  };
}
