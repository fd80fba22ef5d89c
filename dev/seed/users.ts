import type { UserRole, UserStatus } from "@hotcue/core/model";
import { getOnlyRow } from "@hotcue/server/db/database";
import { users } from "@hotcue/server/db/schema/users";
import { generateSecret } from "@hotcue/server/secrets";
import {
  getSeedDate,
  getSeedInstant,
  type SeedContext,
} from "./seedContext.ts";
import { TEST_LOGINS } from "./testLogins.ts";
import type { TierIds } from "./tiers.ts";

type UserRow = typeof users.$inferSelect;
type UserFields = Partial<UserRow> & { displayName: string };

/** The test logins by role, and the other active members by tier. */
export type SeededUsers = Record<UserRole, UserRow> &
  Record<"residents" | "students" | "weekenders", UserRow[]>;

const RESIDENT_NAMES = [
  "Andre Baptiste",
  "Zoë Lindqvist",
  "Kenji Watanabe",
  "Priya Raman",
  "Mateo Álvarez",
  "Imani Brooks",
  "Felix Hartmann",
  "Noor Haddad",
  "Siobhán O'Connell",
  "Darius Whitfield",
  "Hana Kim",
  "Tomasz Zielinski",
  "Camille Fontaine",
  "Alexandria Montgomery-Okonkwo",
];
const STUDENT_NAMES = [
  "Jules Carter",
  "Mei Lin",
  "Omar Farouk",
  "Bianca Rossi",
  "Theo Papadakis",
  "Aaliyah Grant",
  "Diego Muñoz",
  "Ruth Abebe",
  "Linh Tran",
];
const WEEKENDER_NAMES = [
  "Marcus Bell",
  "Elena Petrova",
  "Kwame Asante",
  "Sofia Duarte",
  "Eli Rosen",
];

function createEmailAddress(displayName: string): string {
  const asciiName = displayName.normalize("NFD").replace(/[^A-Za-z -]/g, "");
  return `${asciiName.toLowerCase().replaceAll(" ", ".")}@example.com`;
}

export async function seedUsers(
  context: SeedContext,
  tierIds: TierIds,
): Promise<SeededUsers> {
  async function insertUser(fields: UserFields): Promise<UserRow> {
    const rows = await context.transaction
      .insert(users)
      .values({
        email: createEmailAddress(fields.displayName),
        status: "active",
        qrSecret: generateSecret(),
        createdAt: getSeedInstant(context, -400, "12:00"),
        ...fields,
      })
      .returning();
    return getOnlyRow(rows);
  }

  /** Spreads the expiry dates: into the past for expired members, otherwise into the future. */
  async function insertMembers(
    displayNames: string[],
    status: UserStatus,
    tierId: string | null,
  ): Promise<UserRow[]> {
    const members = [];
    for (const [index, displayName] of displayNames.entries()) {
      const expiryDayOffset =
        status === "expired" ? -3 - index * 16 : 12 + index * 23;
      const creationDayOffset =
        status === "pending" ? -1 - index : -90 - index * 19;
      members.push(
        await insertUser({
          displayName,
          status,
          tierId,
          expiresAt: tierId && getSeedDate(context, expiryDayOffset),
          createdAt: getSeedInstant(context, creationDayOffset, "18:30"),
        }),
      );
    }
    return members;
  }

  await insertMembers(
    ["Nina Kowalski", "Jamal Reed", "Yuki Mori", "Oscar Lund"],
    "pending",
    null,
  );
  await insertMembers(
    ["Grace Adeyemi", "Leo Marchetti", "Tessa Vaughn"],
    "expired",
    tierIds.student,
  );
  await insertMembers(
    ["Victor Sloane", "Dana Pruitt"],
    "suspended",
    tierIds.resident,
  );
  return {
    admin: await insertUser({
      email: TEST_LOGINS.admin,
      displayName: "Renée Castillo",
      role: "admin",
      tierId: tierIds.staff,
    }),
    staff: await insertUser({
      email: TEST_LOGINS.staff,
      displayName: "Sam Delgado",
      role: "staff",
      tierId: tierIds.staff,
    }),
    member: await insertUser({
      email: TEST_LOGINS.member,
      displayName: "Maya Okafor",
      tierId: tierIds.resident,
      expiresAt: getSeedDate(context, 365),
    }),
    residents: await insertMembers(RESIDENT_NAMES, "active", tierIds.resident),
    students: await insertMembers(STUDENT_NAMES, "active", tierIds.student),
    weekenders: await insertMembers(
      WEEKENDER_NAMES,
      "active",
      tierIds.weekender,
    ),
  };
}
