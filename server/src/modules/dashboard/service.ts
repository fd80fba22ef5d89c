import type { dashboardEndpoints, StudioUse } from "@hotcue/core/api/dashboard";
import type { EndpointResponse } from "@hotcue/core/api/endpoint";
import {
  getOperatingDayRange,
  sumOverlapMinutes,
} from "@hotcue/core/rules/dashboard";
import { addCalendarDays, listCalendarDates } from "@hotcue/core/time/calendar";
import {
  createPeriod,
  getDayRange,
  parsePeriod,
} from "@hotcue/core/time/periods";
import { getToday } from "@hotcue/core/time/venueTime";
import { getVenueTime, type AppContext } from "../../context.ts";
import { studioRepository } from "../studios/repository.ts";
import {
  countArrivals,
  listBookedPeriods,
  listFailedRefundGroups,
  listSalesDays,
} from "./repository.ts";

export async function getOverview(
  context: AppContext,
): Promise<EndpointResponse<typeof dashboardEndpoints.getOverview>> {
  const operatingDay = getOperatingDayRange(getVenueTime(context));
  const [arrivals, failedRefunds] = await Promise.all([
    countArrivals(context.database, createPeriod(operatingDay)),
    listFailedRefundGroups(context.database),
  ]);
  return { arrivals, failedRefunds };
}

async function getStudioUse(
  { database, config }: AppContext,
  dates: string[],
): Promise<StudioUse> {
  const days = dates.map((date) => ({
    date,
    ...getDayRange(date, config.venue.timeZone),
  }));
  const bounds = {
    startMs: Math.min(...days.map((day) => day.startMs)),
    endMs: Math.max(...days.map((day) => day.endMs)),
  };
  const [currentStudios, bookedPeriods] = await Promise.all([
    studioRepository.listAll(database),
    listBookedPeriods(database, createPeriod(bounds)),
  ]);
  const bookedRanges = bookedPeriods.map((period) => ({
    studioId: period.studioId,
    ...parsePeriod(period),
  }));
  // An archived studio is listed while it has bookings within `bounds`, so that both breakdowns have the same total.
  const studioNames = new Map(currentStudios.map(({ id, name }) => [id, name]));
  for (const { studioId, studioName } of bookedPeriods)
    studioNames.set(studioId, studioName);
  return {
    days: days.map((day) => ({
      date: day.date,
      bookedMinutes: sumOverlapMinutes(bookedRanges, day),
    })),
    studios: Array.from(studioNames, ([id, name]) => ({
      id,
      name,
      bookedMinutes: sumOverlapMinutes(
        bookedRanges.filter((range) => range.studioId === id),
        bounds,
      ),
    })).sort((left, right) => right.bookedMinutes - left.bookedMinutes),
  };
}

export async function getActivity(
  context: AppContext,
  dayCount: number,
): Promise<EndpointResponse<typeof dashboardEndpoints.getActivity>> {
  const today = getToday(getVenueTime(context));
  const dates = listCalendarDates(
    addCalendarDays(today, 1 - dayCount),
    dayCount,
  );
  const [salesDays, studioUse] = await Promise.all([
    listSalesDays(context.database, dates, context.config.venue),
    getStudioUse(context, dates),
  ]);
  return { salesDays, studioUse };
}
