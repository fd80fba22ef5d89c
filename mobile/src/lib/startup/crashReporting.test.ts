const USER_CONTENT = "zoe@example.org";
const originalErrorUtils = global.ErrorUtils;

afterEach(() => {
  global.ErrorUtils = originalErrorUtils;
  global.__DEV__ = true;
});

/** Loads a release build's crash reporting with the real Firebase JavaScript over recording native modules. */
function loadCrashReporting({
  hasFirebase = true,
  isCollectionEnabled = true,
} = {}) {
  jest.resetModules();
  jest.doMock("expo-constants", () => ({
    expoConfig: { extra: { hasFirebase } },
  }));

  const nativeCalls = [];
  const recordingMethods = [
    "crashWithStackPromise",
    "recordErrorPromise",
    "log",
    "logPromise",
    "setAttribute",
    "setUserId",
  ].map((method) => [
    method,
    async (...parameters) => void nativeCalls.push({ method, parameters }),
  ]);
  const firebaseModules = {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: "[DEFAULT]" }, options: {} }],
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    },
    NativeRNFBTurboUtils: {},
    NativeRNFBTurboCrashlytics: {
      ...Object.fromEntries(recordingMethods),
      isCrashlyticsCollectionEnabled: isCollectionEnabled,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled:
        require("../../../firebase.json")["react-native"]
          .crashlytics_javascript_exception_handler_chaining_enabled,
    },
  };
  const { TurboModuleRegistry } = require("react-native");
  const getModule = TurboModuleRegistry.get;
  jest
    .spyOn(TurboModuleRegistry, "get")
    .mockImplementation(
      (name) => (hasFirebase && firebaseModules[name]) || getModule(name),
    );

  const defaultHandler = jest.fn();
  let globalHandler = defaultHandler;
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  const reportError = require("./crashReporting").startCrashReporting();
  global.__DEV__ = false;

  return {
    reportError,
    defaultHandler,
    throwUncaught: (error, isFatal = true) => globalHandler(error, isFatal),
    async listNativeCalls() {
      await new Promise((resolve) => setTimeout(resolve));
      return nativeCalls;
    },
  };
}

function createMemberError(message = `No member ${USER_CONTENT}`) {
  return new TypeError(message);
}

test("a fatal error is uploaded as its type and stack frames", async () => {
  const { throwUncaught, listNativeCalls, defaultHandler } =
    loadCrashReporting();

  throwUncaught(createMemberError());

  const [fatalFlagCall, crashCall, ...otherCalls] = await listNativeCalls();
  expect(fatalFlagCall.parameters[0]).toBe(
    "com.firebase.crashlytics.reactnative.fatal",
  );
  expect(crashCall.method).toBe("crashWithStackPromise");
  expect(crashCall.parameters[0].message).toBe("TypeError");
  expect(crashCall.parameters[0].frames[0].fn).toBe("createMemberError");
  expect(otherCalls).toEqual([]);
  expect(defaultHandler).not.toHaveBeenCalled();
});

test.each([
  ["a message", () => createMemberError()],
  [
    "a message line in the format of a frame",
    () => createMemberError(`Meet\n    at ${USER_CONTENT}:18:30`),
  ],
  [
    "a message that was later replaced",
    () => Object.assign(createMemberError(), { message: "Request failed" }),
  ],
  ["an error name", () => Object.assign(new Error(), { name: USER_CONTENT })],
  [
    "a cause",
    () => new Error("Request failed", { cause: createMemberError() }),
  ],
  ["a thrown string", () => USER_CONTENT],
  [
    "a thrown object",
    () => ({ message: USER_CONTENT, stack: `    at ${USER_CONTENT}:1:1` }),
  ],
])("user content in %s is not uploaded", async (_, createThrownValue) => {
  const { throwUncaught, reportError, listNativeCalls } = loadCrashReporting();

  throwUncaught(createThrownValue());
  reportError(createThrownValue());

  const nativeCalls = await listNativeCalls();
  expect(nativeCalls.map(({ method }) => method)).toEqual(
    expect.arrayContaining(["crashWithStackPromise", "recordErrorPromise"]),
  );
  expect(JSON.stringify(nativeCalls)).not.toContain(USER_CONTENT);
});

test("an unhandled rejection is not uploaded", async () => {
  const { listNativeCalls } = loadCrashReporting();

  jest.useFakeTimers();
  require("promise/setimmediate").reject(createMemberError());
  jest.runAllTimers();
  jest.useRealTimers();

  expect(await listNativeCalls()).toEqual([]);
});

test.each([
  ["a non-fatal error", {}, false],
  ["an error in a debug build", { isCollectionEnabled: false }, true],
  ["an error in a build without Firebase files", { hasFirebase: false }, true],
])("%s goes to React Native's handler only", async (_, options, isFatal) => {
  const { throwUncaught, listNativeCalls, defaultHandler } =
    loadCrashReporting(options);
  const error = createMemberError();

  throwUncaught(error, isFatal);

  expect(defaultHandler).toHaveBeenCalledWith(error, isFatal);
  expect(await listNativeCalls()).toEqual([]);
});
