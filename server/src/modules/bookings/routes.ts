import {
  adminBookingEndpoints,
  bookingEndpoints,
} from "@hotcue/core/api/bookings";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { cancelMemberBooking, listAllBookings } from "./adminService.ts";
import {
  cancelOwnBooking,
  changeBooking,
  createBooking,
  listUserBookings,
} from "./service.ts";

export function registerBookingRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, bookingEndpoints.list, ({ user, query }) =>
    listUserBookings(context, user.id, query),
  );
  registerEndpoint(
    app,
    bookingEndpoints.create,
    ({ user, body, idempotencyKey }) =>
      createBooking(context, user, body, idempotencyKey),
  );
  registerEndpoint(app, bookingEndpoints.update, ({ user, params, body }) =>
    body.state === "cancelled"
      ? cancelOwnBooking(context, user.id, params.id)
      : changeBooking(context, user.id, params.id, body),
  );
  registerEndpoint(app, adminBookingEndpoints.list, ({ query }) =>
    listAllBookings(context, query),
  );
  registerEndpoint(
    app,
    adminBookingEndpoints.cancel,
    ({ user, params, body }) =>
      cancelMemberBooking(context, user, params.id, body.reason),
  );
}
