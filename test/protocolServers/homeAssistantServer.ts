import type { FastifyInstance } from "fastify";
import { startProtocolServer } from "./protocolServer.ts";

type Entity = {
  entity_id: string;
  state: string;
  last_changed: string;
  attributes: Record<string, unknown>;
};

type DeviceOptions = {
  state?: string;
  attributes?: Record<string, unknown>;
  /** The states that a command causes before the service call answers. */
  immediateStates?: string[];
  /** The states that follow the service call, one for each later state request. */
  deferredStates?: string[];
};

type Device = DeviceOptions & { entity: Entity; queuedStates: string[] };

const SERVICES = ["lock/unlock", "lock/open", "button/press"];
const LOGIN_ATTEMPT_LIMIT = 3;

/** Simulates the REST API of Home Assistant. It starts with one device, `lock.front_door`. */
export async function startHomeAssistantServer() {
  const apiToken = "home-assistant-test-token";
  const devices = new Map<string, Device>();
  /** The commands that reached a device: "lock/unlock lock.front_door". */
  const commands: string[] = [];
  let failedLoginCount = 0;
  let timestampMs = Date.now();

  const createTimestamp = () => new Date(++timestampMs).toISOString();

  function setDevice(entityId: string, options: DeviceOptions = {}) {
    const { state = "locked", attributes = {} } = options;
    devices.set(entityId, {
      ...options,
      entity: {
        entity_id: entityId,
        state,
        attributes,
        last_changed: createTimestamp(),
      },
      queuedStates: [],
    });
  }

  function changeState(device: Device, state: string): Entity[] {
    if (device.entity.state === state) return [];
    device.entity = {
      ...device.entity,
      state,
      last_changed: createTimestamp(),
    };
    return [device.entity];
  }

  function callService(service: string, target: string): Entity[] {
    const entityIds =
      target === "all" ? [...devices.keys()] : target.split(/\s*,\s*/);
    return entityIds.flatMap((entityId) => {
      const device = devices.get(entityId);
      if (!device || device.entity.state === "unavailable") return [];
      commands.push(`${service} ${entityId}`);
      device.queuedStates = [...(device.deferredStates ?? [])];
      const defaultStates = {
        "lock/unlock": ["unlocking", "unlocked"],
        "lock/open": ["opening", "open"],
      }[service] ?? [createTimestamp()];
      return (device.immediateStates ?? defaultStates).flatMap((state) =>
        changeState(device, state),
      );
    });
  }

  function registerRoutes(app: FastifyInstance) {
    app.addHook("preHandler", async (request, reply) => {
      if (failedLoginCount >= LOGIN_ATTEMPT_LIMIT)
        return reply.code(403).send("403: Forbidden");
      if (request.headers.authorization === `Bearer ${apiToken}`) return;
      failedLoginCount += 1;
      return reply.code(401).send("401: Unauthorized");
    });

    app.get("/api/", () => ({ message: "API running." }));

    app.get("/api/states", () =>
      [...devices.values()].map(({ entity }) => entity),
    );

    app.get<{ Params: { entityId: string } }>(
      "/api/states/:entityId",
      (request, reply) => {
        const device = devices.get(request.params.entityId);
        if (!device)
          return reply.code(404).send({ message: "Entity not found." });
        changeState(device, device.queuedStates.shift() ?? device.entity.state);
        return device.entity;
      },
    );

    app.post<{ Params: { "*": string }; Body: { entity_id: string } }>(
      "/api/services/*",
      (request, reply) =>
        SERVICES.includes(request.params["*"])
          ? callService(request.params["*"], request.body.entity_id)
          : reply.code(400).send("400: Bad Request"),
    );
  }

  setDevice("lock.front_door", {
    attributes: { friendly_name: "Front door lock" },
  });
  const server = await startProtocolServer(registerRoutes);
  return Object.assign(server, {
    settings: { apiUrl: server.url, apiToken },
    commands,
    setDevice,
  });
}
