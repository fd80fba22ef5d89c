import { studioClosureEndpoints } from "@hotcue/core/api/studioClosures";
import {
  adminStudioEndpoints,
  studioEndpoints,
} from "@hotcue/core/api/studios";
import type { FastifyInstance } from "fastify";
import { getVenueTime, type AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { listClosures } from "./closureRepository.ts";
import { closeStudio, previewClosure, reopenStudio } from "./closureService.ts";
import { listMemberStudios, studioRepository } from "./repository.ts";
import { getAvailability, studioService } from "./service.ts";

export function registerStudioRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, studioEndpoints.list, async () => ({
    items: await listMemberStudios(context.database),
  }));
  registerEndpoint(app, studioEndpoints.getAvailability, ({ params }) =>
    getAvailability(context, params.id),
  );

  registerEndpoint(app, adminStudioEndpoints.list, ({ query }) =>
    studioRepository.listPage(context.database, query),
  );
  registerEndpoint(app, adminStudioEndpoints.create, ({ user, body }) =>
    studioService.createRecord(context, user, body),
  );
  registerEndpoint(app, adminStudioEndpoints.update, ({ user, params, body }) =>
    studioService.updateRecord(context, user, params.id, body),
  );
  registerEndpoint(app, adminStudioEndpoints.remove, ({ user, params }) =>
    studioService.archiveRecord(context, user, params.id),
  );

  registerEndpoint(app, studioClosureEndpoints.list, ({ query }) =>
    listClosures(context.database, query, getVenueTime(context)),
  );
  registerEndpoint(app, studioClosureEndpoints.preview, ({ query }) =>
    previewClosure(context, query),
  );
  registerEndpoint(app, studioClosureEndpoints.create, ({ user, body }) =>
    closeStudio(context, user, body),
  );
  registerEndpoint(app, studioClosureEndpoints.remove, ({ user, params }) =>
    reopenStudio(context, user, params.id),
  );
}
