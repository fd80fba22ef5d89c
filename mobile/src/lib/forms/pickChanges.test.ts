import { pickChanges } from "@/src/lib/forms/pickChanges";

const INITIAL_VALUES = {
  tierId: "resident",
  expiresAt: "2027-01-31",
  accessHours: [{ start: "10:00", end: "22:00" }],
};

test.each([
  [{ accessHours: [{ end: "22:00", start: "10:00" }] }, {}],
  [{ accessHours: [] }, { accessHours: [] }],
  [{ expiresAt: null }, { expiresAt: null }],
  [{ tierId: "student" }, { tierId: "student", expiresAt: "2027-01-31" }],
])("pickChanges maps the edit %j to %j", (edit, expectedChanges) => {
  expect(
    pickChanges(
      INITIAL_VALUES,
      { ...INITIAL_VALUES, ...edit },
      { tierId: "expiresAt" },
    ),
  ).toEqual(expectedChanges);
});
