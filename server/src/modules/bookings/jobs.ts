import { formatBookingPeriod } from "@hotcue/core/rules/bookingSlots";
import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { sendMail } from "../../mail.ts";
import { findUserWithTier } from "../users/repository.ts";
import { findBooking } from "./repository.ts";

export const sendBookingCancellationJob: JobDefinition<{ bookingId: string }> =
  {
    name: "send-booking-cancellation",
    label: "E-mail about a cancelled booking",
    async run(context, { bookingId }) {
      const { database, config } = context;
      const booking = await findBooking(database, bookingId);
      const member =
        booking && (await findUserWithTier(database, booking.userId));
      if (!member) return;
      const periodText = formatBookingPeriod(booking, config.venue.timeZone);
      await sendMail(context, member.user, {
        subject: `Booking cancelled: ${booking.studioName}, ${periodText}`,
        heading: "Your booking was cancelled",
        paragraphs: [
          `${config.venue.name} cancelled your booking of ${booking.studioName} for ${periodText}.`,
          `Reason: ${booking.cancellationReason}`,
        ],
        action: {
          label: "Book another time",
          url: `${config.publicUrl}/app/bookings`,
        },
      });
    },
  };

export const BOOKING_JOBS: JobDefinition[] = [sendBookingCancellationJob];
