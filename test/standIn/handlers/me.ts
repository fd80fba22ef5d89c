import { meEndpoints } from "@hotcue/core/api/me";
import { tiers } from "@hotcue/server/db/schema/tiers";
import { serializeOwnUser } from "@hotcue/server/modules/users/serializeUser";
import { TEST_ENVIRONMENT } from "../../support/testEnvironment.ts";
import { defineRoute, type RouteRequest } from "../route.ts";

const VENUE = {
  name: TEST_ENVIRONMENT.VENUE_NAME,
  address: TEST_ENVIRONMENT.VENUE_ADDRESS,
  timeZone: TEST_ENVIRONMENT.VENUE_TIME_ZONE,
  currency: TEST_ENVIRONMENT.VENUE_CURRENCY,
};

function getProfile({
  database,
  user,
  venueTime,
}: RouteRequest<typeof meEndpoints.get>) {
  return {
    user: serializeOwnUser(user, venueTime),
    tier: database.findRow(tiers, { id: user.tierId }) ?? null,
    venue: VENUE,
    serverTime: venueTime.now.toISOString(),
  };
}

export const meRoutes = [
  defineRoute(meEndpoints.get, getProfile),

  defineRoute(meEndpoints.update, (request) => {
    const { user, body } = request;
    Object.assign(user, body, {
      notificationSettings: {
        ...user.notificationSettings,
        ...body.notificationSettings,
      },
    });
    return getProfile(request);
  }),
];
