import { getSubjectKey } from "@/src/lib/scanner/codeTracker";
import { createScanSession } from "@/src/lib/scanner/scanSession";

const FRAME_INTERVAL_MS = 33;
const TICKET_CODE =
  "ticket:123e4567-e89b-42d3-a456-426614174000:60000000:919a24b91ef6bf85";
const ROTATED_TICKET_CODE =
  "ticket:123e4567-e89b-42d3-a456-426614174000:60000001:0123456789abcdef";
const GUEST_CODE = `guest:${"A".repeat(22)}`;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTestSession({ result = "ok", latencyMs = 10 } = {}) {
  const { getState } = createScanSession();
  const sentCodes = [];

  function createRequest(code) {
    return {
      subjectKey: getSubjectKey(code),
      sendRequest() {
        sentCodes.push(code);
        const response = { result, color: result === "ok" ? "green" : "red" };
        return new Promise((resolve) =>
          setTimeout(resolve, latencyMs, response),
        );
      },
    };
  }

  async function showCodes(codes, durationMs) {
    for (
      let elapsedMs = 0;
      elapsedMs < durationMs;
      elapsedMs += FRAME_INTERVAL_MS
    ) {
      for (const code of codes) getState().handleFrame(createRequest(code));
      await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
    }
  }

  return { getState, sentCodes, createRequest, showCodes };
}

test("a code that stays in view is one scan across a rotation, and green stays", async () => {
  const { getState, sentCodes, showCodes } = createTestSession();

  await showCodes([TICKET_CODE], 500);
  await showCodes([ROTATED_TICKET_CODE], 6000);

  expect(sentCodes).toEqual([TICKET_CODE]);
  expect(getState().attempt.response.color).toBe("green");
});

test.each([
  [1400, 1],
  [1500, 2],
])(
  "after %i ms out of view the scan count is %i",
  async (gapMs, expectedCount) => {
    const { sentCodes, showCodes } = createTestSession();

    await showCodes([TICKET_CODE], 100);
    await showCodes([], gapMs);
    await showCodes([TICKET_CODE], 100);

    expect(sentCodes).toHaveLength(expectedCount);
  },
);

test.each([
  [0, 1],
  [2000, 2],
])(
  "with %i ms out of view before a long camera pause the scan count is %i",
  async (gapMs, expectedCount) => {
    const { getState, sentCodes, showCodes } = createTestSession();
    await showCodes([TICKET_CODE], 100);
    await showCodes([], gapMs);

    getState().setCameraRunning(false);
    await showCodes([], 3000);
    getState().setCameraRunning(true);
    await showCodes([TICKET_CODE], 100);

    expect(sentCodes).toHaveLength(expectedCount);
  },
);

test("dismissing the overlay makes the code in view a new scan", async () => {
  const { getState, sentCodes, showCodes } = createTestSession();
  await showCodes([GUEST_CODE], 100);

  getState().dismissAttempt();
  await showCodes([GUEST_CODE], 100);

  expect(sentCodes).toEqual([GUEST_CODE, GUEST_CODE]);
});

test("two codes in view are scanned once each, one after the other", async () => {
  const { sentCodes, showCodes } = createTestSession();

  await showCodes([TICKET_CODE, GUEST_CODE], 500);
  expect(sentCodes).toEqual([TICKET_CODE]);
  await showCodes([TICKET_CODE, GUEST_CODE], 3000);
  expect(sentCodes).toEqual([TICKET_CODE, GUEST_CODE]);
});

test("a code that returns to view during its own slow request is not sent again", async () => {
  const { sentCodes, showCodes } = createTestSession({ latencyMs: 3000 });

  await showCodes([TICKET_CODE], 100);
  await showCodes([], 2000);
  await showCodes([TICKET_CODE], 3000);

  expect(sentCodes).toEqual([TICKET_CODE]);
});

test("a second request is ignored until the feedback of a success has ended", async () => {
  const { getState, sentCodes, createRequest, showCodes } = createTestSession();

  for (const delayMs of [0, 200, 600]) {
    getState().submitRequest(createRequest(TICKET_CODE));
    await showCodes([], delayMs);
  }
  getState().submitRequest(createRequest(GUEST_CODE));

  expect(sentCodes).toEqual([TICKET_CODE, GUEST_CODE]);
});

test.each([
  ["ok", false],
  ["already_used", true],
])(
  "5 s after a code with result %s has left, overlay visibility is %s",
  async (result, isVisible) => {
    const { getState, showCodes } = createTestSession({ result });

    await showCodes([TICKET_CODE], 100);
    await showCodes([], 5000);

    expect(getState().attempt !== null).toBe(isVisible);
  },
);
