import type { UserRole } from "@hotcue/core/model";

export const TEST_LOGINS: Record<UserRole, string> = {
  admin: "admin@example.com",
  staff: "staff@example.com",
  member: "member@example.com",
};
