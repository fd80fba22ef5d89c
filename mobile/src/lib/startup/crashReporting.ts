import type * as Crashlytics from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";
// @ts-expect-error -- The promise package has no declarations for this entry point.
import { disable as disableRejectionTracking } from "promise/setimmediate/rejection-tracking";

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

/** Returns an error that holds only the type and the stack frames of `thrownValue`. */
function redactError(thrownValue: unknown): Error {
  const {
    name,
    message,
    stack = "",
  } = thrownValue instanceof Error
    ? thrownValue
    : { name: "NonError", message: "" };
  const errorType = ERROR_TYPE_PATTERN.test(name) ? name : "Error";
  // `stack` starts with the message, whose own lines can have the format of a frame.
  const frames = stack
    .replace(`: ${message}`, "")
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  // Crashlytics uploads `message` and not `name`, so `message` carries the type.
  return Object.assign(new Error(errorType), {
    stack: [errorType, ...frames].join("\n"),
  });
}

/**
 * Sends fatal errors to Crashlytics without their messages, which can hold user content.
 * Returns the reporter for errors that an error boundary catches, or undefined in a build without Firebase files.
 */
export function startCrashReporting(): ((error: unknown) => void) | undefined {
  if (!Constants.expoConfig?.extra?.hasFirebase) return undefined;

  const { getCrashlytics, recordError } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading the package throws when its native module is not linked.
    require("@react-native-firebase/crashlytics") as typeof Crashlytics;

  // getCrashlytics installs a global handler and a rejection tracker; both upload messages unchanged.
  const defaultHandler = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  (disableRejectionTracking as () => void)();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (isFatal && crashlytics.isCrashlyticsCollectionEnabled)
      crashlyticsHandler(redactError(error), isFatal);
    else defaultHandler(error, isFatal);
  });

  return (error) => recordError(crashlytics, redactError(error));
}
