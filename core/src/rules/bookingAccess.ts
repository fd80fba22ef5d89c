import type { MemberStudio } from "../api/studios.ts";
import type { Period } from "../time/periods.ts";
import { formatSlotTime } from "./bookingSlots.ts";
import {
  evaluateDoorAccess,
  listDoorConditions,
  type DoorAccessInput,
  type DoorCondition,
} from "./doorAccess.ts";

// The door rule words these reasons for a member who is at the door now.
const ADVANCE_REASONS: Partial<Record<DoorCondition["name"], string>> = {
  membership: "Your membership ends before then.",
  tier: "Its door is not in your tier.",
  hours: "That is outside your access hours.",
};

/** Describes the first instant of `period` at which the member could not unlock `studio`; null if there is none. */
export function getBookingAccessWarning(
  period: Period,
  {
    studio,
    ...member
  }: Pick<DoorAccessInput, "user" | "tier"> & { studio: MemberStudio },
  timeZone: string,
): string | null {
  const input: DoorAccessInput = {
    ...member,
    door: { id: studio.doorId, disabledReason: studio.doorDisabledReason },
    bookings: [{ ...period, doorId: studio.doorId }],
  };
  let instant: string | null = period.startsAt;
  while (instant !== null && Date.parse(instant) < Date.parse(period.endsAt)) {
    const now: Date = new Date(instant);
    const access = evaluateDoorAccess(input, { now, timeZone });
    if (!access.isAllowed) {
      const failure = listDoorConditions(input, { now, timeZone }).find(
        ({ failureReason }) => failureReason !== null,
      );
      const reason =
        (failure && ADVANCE_REASONS[failure.name]) ?? access.reason;
      return `${studio.name} won't unlock for you at ${formatSlotTime(now.getTime(), timeZone)}. ${reason}`;
    }
    instant = access.nextChangeAt;
  }
  return null;
}
