import type { ImportRowError } from "../../api/memberImport.ts";
import type { VenueTime } from "../../model.ts";
import {
  applyMembershipChange,
  type UserSnapshot,
} from "../membershipChange.ts";
import { normalizeCell, quoteCell } from "./cells.ts";
import type { MemberRow } from "./rows.ts";

export type StoredUser = UserSnapshot & { id: string };
type TierChoice = Pick<UserSnapshot, "tierId" | "tierName">;
type KeyedTier = { tierId: string; tierName: string; key: string };

export type PlannedRow = {
  row: MemberRow;
  /** Undefined for a new member. */
  stored: StoredUser | undefined;
  result: UserSnapshot;
  isChanged: boolean;
};

export type ImportPlan = {
  plannedRows: PlannedRow[];
  errors: ImportRowError[];
};

const NEW_USER: UserSnapshot = {
  email: null,
  displayName: "",
  role: "member",
  status: "pending",
  tierId: null,
  tierName: null,
  expiresAt: null,
};

function getTierKey(name: string): string {
  return normalizeCell(name).normalize("NFKC").toLowerCase();
}

/** Returns the tier that `name` selects for `user`, or the error message. */
function resolveTier(
  name: string,
  user: UserSnapshot,
  tiers: KeyedTier[],
): TierChoice | string {
  const key = getTierKey(name);
  // The user's own tier matches first, since it may be archived or share its name.
  if (key === "" || key === getTierKey(user.tierName ?? "")) return user;
  const [tier, otherTier] = tiers.filter((candidate) => candidate.key === key);
  if (otherTier)
    return `Two tiers are called ${quoteCell(name)}. Rename one of them under Tiers.`;
  if (tier) return tier;
  const tierNames = tiers.map(({ tierName }) => tierName).join(", ");
  return `There is no tier called ${quoteCell(name)}. Add it under Tiers${tierNames && `, or use one of these: ${tierNames}`}.`;
}

function planRow(
  row: MemberRow,
  stored: StoredUser | undefined,
  { tierId, tierName }: TierChoice,
  venueTime: VenueTime,
): PlannedRow {
  const user = stored ?? NEW_USER;
  const { date: expiresAt = user.expiresAt } = row.expiry;
  const isMembershipChanged =
    tierId !== user.tierId || expiresAt !== user.expiresAt;
  const isNameChanged =
    row.displayName !== "" &&
    row.displayName !== normalizeCell(user.displayName);
  return {
    row,
    stored,
    isChanged: !stored || isMembershipChanged || isNameChanged,
    result: {
      ...user,
      email: row.email,
      tierName,
      ...(isNameChanged && { displayName: row.displayName }),
      ...(isMembershipChanged &&
        applyMembershipChange(user, { tierId, expiresAt }, venueTime)),
    },
  };
}

/** Decides what each row does to the stored data. A blank cell keeps the stored value. */
export function planMemberImport(
  rows: MemberRow[],
  storedData: { users: StoredUser[]; tiers: { id: string; name: string }[] },
  venueTime: VenueTime,
): ImportPlan {
  const usersByEmail = new Map(
    storedData.users.map((user) => [user.email, user]),
  );
  const tiers = storedData.tiers.map(({ id, name }) => ({
    tierId: id,
    tierName: name,
    key: getTierKey(name),
  }));
  const plan: ImportPlan = { plannedRows: [], errors: [] };
  for (const row of rows) {
    const stored = usersByEmail.get(row.email);
    const tier = resolveTier(row.tierName, stored ?? NEW_USER, tiers);
    const hasTierError = typeof tier === "string";
    const message = row.errorMessages
      .concat(hasTierError ? tier : [])
      .join(" ");
    if (hasTierError || message)
      plan.errors.push({ rowNumber: row.rowNumber, message });
    else plan.plannedRows.push(planRow(row, stored, tier, venueTime));
  }
  return plan;
}
