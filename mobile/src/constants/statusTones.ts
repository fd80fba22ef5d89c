import type { UserStatus } from "@hotcue/core/model";
import type { Tone } from "@/src/constants/colors";

export const USER_STATUS_TONES: Record<UserStatus, Tone> = {
  pending: "warning",
  active: "success",
  suspended: "danger",
  expired: "danger",
};
