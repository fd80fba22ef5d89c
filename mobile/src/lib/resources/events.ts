import type { VenueEvent } from "@hotcue/core/api/events";
import { formatCount } from "@hotcue/core/labels";
import { formatMoney } from "@hotcue/core/money";
import { hasEventEnded } from "@hotcue/core/rules/events";
import type { Tone } from "@/src/constants/colors";

export function formatPrice(amountCents: number, currency: string): string {
  return amountCents === 0 ? "Free" : formatMoney(amountCents, currency);
}

export function formatSeatsLeft({ seatsLeft }: VenueEvent): string {
  return seatsLeft === 0
    ? "Sold out"
    : `${formatCount(seatsLeft, "seat")} left`;
}

/** Returns null for an event that is still to come. */
export function getEventPhaseBadge(
  event: VenueEvent,
  now: Date,
): { label: string; tone: Tone } | null {
  if (event.cancelledAt !== null) return { label: "Cancelled", tone: "danger" };
  if (hasEventEnded(event, now)) return { label: "Ended", tone: "neutral" };
  return Date.parse(event.startsAt) <= now.getTime()
    ? { label: "On now", tone: "success" }
    : null;
}
