import type { Booking } from "@hotcue/core/api/bookings";
import { studioEndpoints } from "@hotcue/core/api/studios";
import {
  BOOKABLE_DAY_COUNT,
  formatRelativeBookingPeriod,
} from "@hotcue/core/rules/bookingSlots";
import { listCalendarDates } from "@hotcue/core/time/calendar";
import { formatDate } from "@hotcue/core/time/format";
import { getToday } from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import BookingFooter from "@/src/app/(member)/bookings/BookingFooter";
import StartTimeCard from "@/src/app/(member)/bookings/StartTimeCard";
import { useBookingDraft } from "@/src/app/(member)/bookings/useBookingDraft";
import { useBookingUsage } from "@/src/app/(member)/bookings/useBookingUsage";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import ChipGroup from "@/src/components/ChipGroup";
import EmptyState from "@/src/components/EmptyState";
import ListRow from "@/src/components/ListRow";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { listRecordOptions } from "@/src/lib/ui/options";
import { useLayout } from "@/src/lib/ui/useLayout";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = {
  tabBar: ReactElement;
  /** Set to change this booking instead of making a new one. */
  editedBooking: Booking | undefined;
  onDone: () => void;
};

export default function BookStudioTab({
  tabBar,
  editedBooking,
  onDone,
}: Props): ReactElement {
  const venueTime = useVenueTime();
  const { isCompact } = useLayout();
  const draft = useBookingDraft(editedBooking);
  const studiosQuery = useEndpointQuery(studioEndpoints.list, {});
  const studios = studiosQuery.data?.items ?? [];
  const studio = studios.find(({ id }) => id === draft.studioId) ?? studios[0];
  const { availabilityQuery, usage } = useBookingUsage(
    studio?.id,
    editedBooking?.id,
  );
  const dayOptions = listCalendarDates(
    getToday(venueTime),
    BOOKABLE_DAY_COUNT,
  ).map((date, index) => ({
    value: date,
    label: index === 0 ? "Today" : formatDate(date, "weekdayDay"),
  }));

  return (
    <Screen
      width="wide"
      title={isCompact ? undefined : "Bookings"}
      footer={
        studio && (
          <BookingFooter
            studio={studio}
            draft={draft}
            usage={usage}
            editedBooking={editedBooking}
            onSaved={onDone}
          />
        )
      }
    >
      {tabBar}
      {editedBooking && (
        <Card tone="info">
          <ListRow
            title={`Changing ${editedBooking.studioName}`}
            subtitle={formatRelativeBookingPeriod(editedBooking, venueTime)}
          >
            <Button label="Keep as is" variant="link" onPress={onDone} />
          </ListRow>
        </Card>
      )}
      <QueryState query={studiosQuery}>
        {() =>
          studio ? (
            <>
              <ChipGroup
                label="Studio"
                options={listRecordOptions(studios)}
                value={studio.id}
                onChange={draft.setStudioId}
              />
              <ChipGroup
                label="Day"
                options={dayOptions}
                value={draft.date}
                onChange={draft.setDate}
              />
              <QueryState query={availabilityQuery}>
                {() => <StartTimeCard draft={draft} usage={usage} />}
              </QueryState>
            </>
          ) : (
            <EmptyState
              icon="mic"
              title="No studios yet"
              message="You can book here once the venue has added its studios."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
