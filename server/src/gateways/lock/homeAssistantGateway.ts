import { setTimeout as sleep } from "node:timers/promises";
import { z } from "zod";
import { GATEWAY_TIMEOUT_MS } from "../gateway.ts";
import { createHttpClient, parseResponseBody } from "../httpClient.ts";
import type { LockGateway } from "./lockGateway.ts";

// Home Assistant also accepts "all" and comma-separated lists as `entity_id`, which open several locks.
const ENTITY_ID_PATTERN = /^(lock|button)\.[a-z0-9_]+$/;
const OPEN_FEATURE_FLAG = 1;
const OPENED_STATES = ["unlocked", "open"];

const entitySchema = z.object({
  entity_id: z.string(),
  state: z.string(),
  last_changed: z.string(),
  attributes: z.object({
    friendly_name: z.string().nullish(),
    supported_features: z.number().nullish(),
    assumed_state: z.boolean().nullish(),
  }),
});
type Entity = z.output<typeof entitySchema>;

// Entities of other domains have arbitrary attributes, so they are dropped before validation.
const entityListSchema = z
  .array(z.looseObject({ entity_id: z.string() }))
  .transform((entities): unknown[] =>
    entities.filter((entity) => ENTITY_ID_PATTERN.test(entity.entity_id)),
  )
  .pipe(z.array(entitySchema));

function isButton(entity: Entity): boolean {
  return entity.entity_id.startsWith("button.");
}

function selectService(entity: Entity): string {
  if (isButton(entity)) return "button/press";
  return (entity.attributes.supported_features ?? 0) & OPEN_FEATURE_FLAG
    ? "lock/open"
    : "lock/unlock";
}

/** Compares the entity before and after the command. Throws when the lock jammed in between. */
function isOpeningConfirmed(before: Entity, after: Entity): boolean {
  // A button's state is the timestamp of its last press.
  if (isButton(before))
    return (
      after.state !== before.state && !Number.isNaN(Date.parse(after.state))
    );
  const isNewState =
    after.state !== before.state || after.last_changed !== before.last_changed;
  if (after.state === "jammed" && isNewState)
    throw new Error(`Home Assistant entity ${after.entity_id} is jammed`);
  const isConfirmable =
    !before.attributes.assumed_state && !OPENED_STATES.includes(before.state);
  return !isConfirmable || OPENED_STATES.includes(after.state);
}

export function createHomeAssistantGateway({
  apiUrl,
  apiToken,
  timeoutMs = GATEWAY_TIMEOUT_MS,
  pollIntervalMs = 250,
}: {
  apiUrl: string;
  apiToken: string;
  /** Applies to calls without a `signal`. */
  timeoutMs?: number;
  pollIntervalMs?: number;
}): LockGateway {
  const sendRequest = createHttpClient({
    serviceName: "Home Assistant",
    baseUrl: apiUrl,
    headers: { authorization: `Bearer ${apiToken}` },
  });

  async function getResource<Body>(
    path: string,
    schema: z.ZodType<Body>,
    signal: AbortSignal = AbortSignal.timeout(timeoutMs),
  ): Promise<Body> {
    const response = await sendRequest({ method: "GET", path, signal });
    return parseResponseBody(response, schema);
  }

  return {
    async open(lockDeviceId, signal = AbortSignal.timeout(timeoutMs)) {
      if (!ENTITY_ID_PATTERN.test(lockDeviceId))
        throw new Error(
          `lockDeviceId must be one lock or button entity id, received ${JSON.stringify(lockDeviceId)}`,
        );
      const statePath = `/api/states/${lockDeviceId}`;

      // A service call for a missing or unavailable entity answers 200 with an empty list.
      const before = await getResource(statePath, entitySchema, signal);
      if (before.state === "unavailable")
        throw new Error(`Home Assistant entity ${lockDeviceId} is unavailable`);

      const response = await sendRequest({
        method: "POST",
        path: `/api/services/${selectService(before)}`,
        body: { entity_id: lockDeviceId },
        signal,
      });
      const changedStates = parseResponseBody(
        response,
        entityListSchema,
      ).filter((entity) => entity.entity_id === lockDeviceId);

      // Every state is evaluated: a lock can open and re-lock, or open and jam, within one call.
      let isConfirmed = [before, ...changedStates]
        .map((entity) => isOpeningConfirmed(before, entity))
        .includes(true);
      while (!isConfirmed) {
        await sleep(pollIntervalMs);
        const after = await getResource(statePath, entitySchema, signal);
        isConfirmed = isOpeningConfirmed(before, after);
      }
      return "ok";
    },

    async listDevices() {
      const entities = await getResource("/api/states", entityListSchema);
      return entities
        .map((entity) => ({
          id: entity.entity_id,
          name: entity.attributes.friendly_name ?? entity.entity_id,
          isAvailable: entity.state !== "unavailable",
        }))
        .sort((left, right) => left.name.localeCompare(right.name));
    },

    async verifyConnection() {
      await getResource("/api/", z.object({ message: z.string() }));
    },
  };
}
