import { parseMemberRows } from "@hotcue/core/rules/memberImport/rows";
import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import { createWorkbook } from "../../../../test/support/workbook.ts";
import { RefusalError } from "../../http/refusal.ts";
import { readMemberTable } from "./readMemberTable.ts";

async function readRows(data: string | Uint8Array) {
  return parseMemberRows(await readMemberTable(Buffer.from(data)));
}

async function createEditedWorkbook(editSheetXml: (xml: string) => string) {
  const entries = unzipSync(
    await createWorkbook({ Members: [["E-mail"], ["zoe@example.org"]] }),
  );
  const path = "xl/worksheets/sheet1.xml";
  return zipSync(
    { ...entries, [path]: strToU8(editSheetXml(strFromU8(entries[path]))) },
    { level: 1 },
  );
}

const members = fc.array(
  fc.record({
    displayName: fc.constantFrom(
      "Zoë Müller",
      "Li, Wei",
      'Sam "Decks" O\'Neil',
      "A; B | C",
      "李伟 👩‍💻",
      "",
    ),
    tierName: fc.constantFrom("Resident", "Late, loud", ""),
    date: fc.constantFrom("2027-06-30", "2028-01-02", undefined),
  }),
  { minLength: 1, maxLength: 4 },
);

const dialects = fc.record({
  byteOrderMark: fc.constantFrom("", "\ufeff"),
  delimiter: fc.constantFrom(",", ";", "\t", "|"),
  lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
  padding: fc.constantFrom("", " "),
  space: fc.constantFrom(" ", "\u00a0", "  "),
  normalization: fc.constantFrom("NFC", "NFD"),
  isAlwaysQuoted: fc.boolean(),
  hasSeparatorLine: fc.boolean(),
  hasEmptyRows: fc.boolean(),
  titleRows: fc.subarray([
    ["Members, spring; 2027"],
    [""],
    ["E-mail", "office@example.org"],
  ]),
  header: fc.constantFrom(
    ["email", "name", "tier", "expiry", "notes"],
    [
      "E-MAIL ADDRESS",
      "Full Name",
      "Membership type",
      "Valid until (date)",
      "Phone",
    ],
    ["Email*", "display_name", "Plan", "expiresAt", ""],
  ),
  columnOrder: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
});

test("every spelling of a CSV file gives the same members and the spreadsheet's row numbers", () =>
  fc.assert(
    fc.asyncProperty(members, dialects, async (expectedMembers, dialect) => {
      const { delimiter, padding, titleRows, hasEmptyRows } = dialect;
      const formatCell = (cell: string) =>
        padding +
        (dialect.isAlwaysQuoted ||
        cell.includes(delimiter) ||
        cell.includes('"')
          ? `"${cell.replaceAll('"', '""')}"`
          : cell
        ).replaceAll(" ", dialect.space) +
        padding;
      const tableRows = [
        dialect.header,
        ...expectedMembers.map(({ displayName, tierName, date }, index) => [
          `Member${index}@Example.org`,
          displayName,
          tierName,
          date ?? "",
          "paid",
        ]),
      ].flatMap((cells) => [
        dialect.columnOrder.map((index) => cells[index]),
        ...(hasEmptyRows ? [["", "", ""]] : []),
      ]);
      const lines = [...titleRows, ...tableRows].map((cells) =>
        cells.map(formatCell).join(delimiter),
      );
      if (dialect.hasSeparatorLine) lines.unshift(`sep=${delimiter}`);

      const rows = await readRows(
        dialect.byteOrderMark +
          lines.join(dialect.lineEnd).normalize(dialect.normalization),
      );

      expect(
        rows.map(({ expiry, ...row }) => ({ ...row, date: expiry.date })),
      ).toEqual(
        expectedMembers.map((member, index) => ({
          ...member,
          email: `member${index}@example.org`,
          rowNumber:
            titleRows.length + 1 + (index + 1) * (hasEmptyRows ? 2 : 1),
          errorMessages: [],
        })),
      );
    }),
  ));

test("arbitrary content is read or refused, and never crashes the reader", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom("", "email,name,expiry\n", "PK\x03\x04"),
      fc.string({ unit: fc.constantFrom(...'a@.,;"\t\n\r\0 1/é') }),
      async (prefix, content) => {
        const result = await readRows(prefix + content).catch(
          (error: unknown) => error,
        );
        expect(Array.isArray(result) || result instanceof RefusalError).toBe(
          true,
        );
      },
    ),
  ));

test("joins first and last name columns", async () => {
  expect(
    await readRows(
      "Surname,First name,Email\nMüller,Zoë,zoe@example.org\n,Prince,p@example.org",
    ),
  ).toMatchObject([{ displayName: "Zoë Müller" }, { displayName: "Prince" }]);
});

test("a cell with a line break is one row", async () => {
  expect(
    await readRows('email,notes\na@example.org,"one\ntwo"\nb@example.org,'),
  ).toMatchObject([{ rowNumber: 2 }, { rowNumber: 3 }]);
});

test("reads date cells from the one sheet that lists members", async () => {
  const dateCell = {
    value: new Date("2027-02-01T23:30:00Z"),
    format: "dd/mm/yyyy hh:mm",
  };
  const workbook = await createWorkbook({
    Notes: [["Prices"], [12]],
    Members: [
      ["Spring list"],
      [],
      ["E-mail", "Expires"],
      ["zoe@example.org", dateCell],
    ],
  });
  expect(await readRows(workbook)).toMatchObject([
    { rowNumber: 4, email: "zoe@example.org", expiry: { date: "2027-02-01" } },
  ]);
});

test.for([
  [
    "a surplus cell",
    "a@example.org,Li, Wei,paid",
    /Li \| +Wei.* has 4 cells, but there are 3/,
  ],
  [
    "a separator that shifts an empty cell",
    "a@example.org,Li, Wei,\nb@example.org,Bo,",
    /has 4 cells/,
  ],
  [
    "quotes that join two rows",
    'a@example.org,"Li,\nb@example.org,Bo",',
    /runs into the next row/,
  ],
  ["no address", ",Li,", /address is missing/],
  ["an invalid address", "li@example,Li,", /“li@example” is not a valid/],
  ["a long name", `a@example.org,${"n".repeat(61)},`, /at most 60 characters/],
  ["a NUL character", "a@example.org,Li\0,", /can't be saved/],
] as const)("reports %s by row", async ([, lines, expectedMessage]) => {
  const [row] = await readRows(`email,name,notes\n${lines}`);
  expect(row).toMatchObject({
    rowNumber: 2,
    errorMessages: [expect.stringMatching(expectedMessage)],
  });
});

test.for([
  [
    "Windows-1252 text",
    Buffer.from("email,name\nzoe@example.org,Zoë", "latin1"),
    /not UTF-8.*CSV UTF-8/,
  ],
  [
    "UTF-16 text",
    Buffer.from("\ufeffemail\nzoe@example.org", "utf16le"),
    /not UTF-8/,
  ],
  ["no content", "", /empty/],
  ["no members", "email,name\n", /no members/],
  [
    "no header",
    "zoe@example.org,Zoë",
    /no column called “E-mail”. Row 1 reads “zoe@example.org, Zoë”/,
  ],
  [
    "two address columns",
    "Title\nEmail,Contact e-mail\na@example.org,b@example.org",
    /Row 2: the columns “Email” and “Contact e-mail”/,
  ],
  [
    "Name beside Surname",
    "Email,Name,Surname\na@example.org,Li,Wei",
    /“Name” and “Surname”/,
  ],
  [
    "an unclosed quote",
    'email,name\n\na@example.org,"Li\nb@example.org,Bo',
    /Row 3: “a@example.org \| Li” has a quote/,
  ],
  [
    "20,001 rows",
    `email\n${"a@example.org\n".repeat(20_001)}`,
    /limit of 20,000 rows/,
  ],
  [
    "2,000,000 empty rows",
    `email${"\r".repeat(2_000_000)}a@example.org`,
    /limit of 20,000 rows/,
  ],
  [
    "a row of 200,000 cells",
    `email\r\na@example.org${",".repeat(200_000)}`,
    /Line 2 is over the limit of 100,000 characters/,
  ],
  [
    "an archive that is no workbook",
    zipSync({ "notes.txt": strToU8("text") }),
    /Excel workbook/,
  ],
] as const)("refuses a file with %s", async ([, data, expectedMessage]) => {
  await expect(readRows(data)).rejects.toThrow(expectedMessage);
});

test("refuses a workbook in which two sheets list members", async () => {
  const data = [["E-mail"], ["zoe@example.org"]];
  const workbook = await createWorkbook({ Current: data, Former: data });
  await expect(readRows(workbook)).rejects.toThrow("“Current” and “Former”");
});

test("refuses a small workbook that inflates past the limit", async () => {
  const workbook = await createEditedWorkbook(
    (xml) => xml + " ".repeat(40_000_000),
  );
  await expect(readRows(workbook)).rejects.toThrow("40 MB when unpacked");
});

test("refuses a workbook with a value in the last cell of a sheet", async () => {
  const workbook = await createEditedWorkbook((xml) =>
    xml.replace(
      "</sheetData>",
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&',
    ),
  );
  await expect(readRows(workbook)).rejects.toThrow("4,000,000 cells");
});
