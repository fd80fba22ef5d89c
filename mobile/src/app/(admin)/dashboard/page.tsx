import {
  dashboardEndpoints,
  DEFAULT_ACTIVITY_DAY_COUNT,
} from "@hotcue/core/api/dashboard";
import { statusEndpoints } from "@hotcue/core/api/status";
import { adminUserEndpoints } from "@hotcue/core/api/users";
import { SECOND_MS } from "@hotcue/core/time/units";
import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import ArrivalsCard from "@/src/app/(admin)/dashboard/ArrivalsCard";
import FailuresCard from "@/src/app/(admin)/dashboard/FailuresCard";
import MembersCard from "@/src/app/(admin)/dashboard/MembersCard";
import SalesCard from "@/src/app/(admin)/dashboard/SalesCard";
import StudioUseCard from "@/src/app/(admin)/dashboard/StudioUseCard";
import CardColumns from "@/src/components/CardColumns";
import ChipGroup from "@/src/components/ChipGroup";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import SetupChecklist from "@/src/components/SetupChecklist";
import { refreshApiQueries } from "@/src/lib/api/queryClient";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";

const POLLING_OPTIONS = { refetchInterval: 30 * SECOND_MS };

const PERIOD_OPTIONS = [7, DEFAULT_ACTIVITY_DAY_COUNT, 30].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export default function DashboardPage(): ReactElement {
  const [dayCount, setDayCount] = useState(DEFAULT_ACTIVITY_DAY_COUNT);
  const overviewQuery = useEndpointQuery(
    dashboardEndpoints.getOverview,
    {},
    POLLING_OPTIONS,
  );
  const userCountsQuery = useEndpointQuery(
    adminUserEndpoints.getCounts,
    { query: {} },
    POLLING_OPTIONS,
  );
  const jobSummaryQuery = useEndpointQuery(
    statusEndpoints.getJobSummary,
    {},
    POLLING_OPTIONS,
  );
  const activityQuery = useEndpointQuery<typeof dashboardEndpoints.getActivity>(
    dashboardEndpoints.getActivity,
    { query: { dayCount } },
    { ...POLLING_OPTIONS, placeholderData: keepPreviousData },
  );
  return (
    <Screen title="Dashboard" width="wide">
      <QueryState
        query={{
          data: overviewQuery.data,
          error: overviewQuery.error,
          refetch: refreshApiQueries,
        }}
      >
        {({ arrivals, failedRefunds }) => (
          <>
            <FailuresCard
              failedRefunds={failedRefunds}
              jobSummary={jobSummaryQuery.data}
            />
            <SetupChecklist />
            <CardColumns>
              <ArrivalsCard arrivals={arrivals} />
              <MembersCard query={userCountsQuery} />
            </CardColumns>
            <ChipGroup
              label="Period of the charts"
              options={PERIOD_OPTIONS}
              value={dayCount}
              onChange={setDayCount}
            />
            <QueryState query={activityQuery}>
              {({ salesDays, studioUse }) => (
                <CardColumns>
                  <SalesCard salesDays={salesDays} />
                  <StudioUseCard studioUse={studioUse} />
                </CardColumns>
              )}
            </QueryState>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
