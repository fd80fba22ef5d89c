import type { dashboardEndpoints, StudioUse } from "@hotcue/core/api/dashboard";
import type { EndpointResponse } from "@hotcue/core/api/endpoint";
import {
  getOperatingDayRange,
  getReportPeriod,
  sumOverlapMinutes,
  type ReportPeriod,
} from "@hotcue/core/rules/dashboard";
import { createPeriod, parsePeriod } from "@hotcue/core/time/periods";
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
  { database }: AppContext,
  { days, bounds }: ReportPeriod,
): Promise<StudioUse> {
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
  const period = getReportPeriod(dayCount, getVenueTime(context));
  const [salesDays, studioUse] = await Promise.all([
    listSalesDays(context.database, period, context.config.venue.currency),
    getStudioUse(context, period),
  ]);
  return { salesDays, studioUse };
}
