import type { z } from "zod";
import { idParamsSchema } from "./fields.ts";
import { createPageSchema, pageQuerySchema } from "./paging.ts";

type AdminRoute<Method> = {
  method: Method;
  path: string;
  role: "admin";
  summary: string;
};
type RecordRoute<Method> = AdminRoute<Method> & {
  params: typeof idParamsSchema;
};

export type AdminResourceEndpoints<
  Item extends z.ZodType = z.ZodType,
  Create extends z.ZodType = z.ZodType,
  Update extends z.ZodType = z.ZodType,
> = {
  list: AdminRoute<"GET"> & {
    query: typeof pageQuerySchema;
    response: ReturnType<typeof createPageSchema<Item>>;
  };
  create: AdminRoute<"POST"> & { body: Create; response: Item };
  update: RecordRoute<"PATCH"> & { body: Update; response: Item };
  remove: RecordRoute<"DELETE">;
};

/** Declares the list, create, update and remove routes under `/admin/<resourceName>`. */
export function defineAdminResource<
  Item extends z.ZodType,
  Create extends z.ZodType,
  Update extends z.ZodType,
>(
  resourceName: string,
  schemas: { item: Item; create: Create; update: Update },
): AdminResourceEndpoints<Item, Create, Update> {
  const collection = { path: `/admin/${resourceName}`, role: "admin" } as const;
  const record = {
    path: `${collection.path}/:id`,
    role: "admin",
    params: idParamsSchema,
  } as const;
  return {
    list: {
      ...collection,
      method: "GET",
      summary: `List ${resourceName}`,
      query: pageQuerySchema,
      response: createPageSchema(schemas.item),
    },
    create: {
      ...collection,
      method: "POST",
      summary: `Add to ${resourceName}`,
      body: schemas.create,
      response: schemas.item,
    },
    update: {
      ...record,
      method: "PATCH",
      summary: `Update one of ${resourceName}`,
      body: schemas.update,
      response: schemas.item,
    },
    remove: {
      ...record,
      method: "DELETE",
      summary: `Remove one of ${resourceName}`,
    },
  };
}
