import type { GuestPassState, VenueTime } from "../model.ts";
import { getToday } from "../time/venueTime.ts";

/** Returns the effective state: an active pass expires when its `visitDate` ends. */
export function getGuestPassState(
  pass: { state: GuestPassState; visitDate: string },
  venueTime: VenueTime,
): GuestPassState {
  return pass.state === "active" && pass.visitDate < getToday(venueTime)
    ? "expired"
    : pass.state;
}
