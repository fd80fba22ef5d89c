import type { DoorList } from "@hotcue/core/api/checkIn";
import type { Venue } from "@hotcue/core/api/me";
import {
  formatDate,
  formatDateTime,
  formatDateTimeRange,
} from "@hotcue/core/time/format";
import { getWallClockTime } from "@hotcue/core/time/venueTime";
import { colors } from "@/src/constants/colors";
import { formatTicketCounts } from "@/src/lib/scanner/scanText";

/** `checkboxCount` is the number of admissions that are still open. */
type Row = { cells: string[]; checkboxCount: number };
type Section = { title: string; headers: string[]; rows: Row[] };

const STYLESHEET = `
  @page { margin: 14mm; }
  body { font: 10pt/1.35 system-ui, sans-serif; color: ${colors.text}; }
  h1 { font-size: 18pt; margin: 0; }
  h2 { font-size: 12pt; margin: 16pt 0 2pt; }
  p { margin: 2pt 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 8pt 4pt 0; text-align: left; overflow-wrap: anywhere; }
  td { border-top: 1px solid ${colors.inputBorder}; }
  td:first-child { font-weight: 600; }
  .checkbox { display: inline-block; width: 9pt; height: 9pt; margin-right: 3pt; border: 1px solid; vertical-align: middle; }
`;

function escapeHtml(text: string): string {
  return text.replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

function renderCells(tagName: "th" | "td", texts: string[]): string {
  return texts
    .map((text) => `<${tagName}>${escapeHtml(text)}</${tagName}>`)
    .join("");
}

function renderRow({ cells, checkboxCount }: Row): string {
  const checkboxes = '<span class="checkbox"></span>'.repeat(checkboxCount);
  return `<tr>${renderCells("td", cells)}<td>${checkboxes}</td></tr>`;
}

// The title is inside <thead>, which is repeated on every printed page.
function renderSection({ title, headers, rows }: Section): string {
  return `<table>
    <col span="2" style="width: 32%"><col style="width: 22%">
    <thead>
      <tr><th colspan="4"><h2>${escapeHtml(title)}</h2></th></tr>
      <tr>${renderCells("th", [...headers, "Arrived"])}</tr>
    </thead>
    <tbody>${rows.map(renderRow).join("") || '<tr><td colspan="4">Nobody</td></tr>'}</tbody>
  </table>`;
}

function listSections(
  { events, guestDays, members }: DoorList,
  timeZone: string,
): Section[] {
  return [
    ...events.map(({ title, startsAt, endsAt, holders }) => ({
      title: `${title} · ${formatDateTimeRange(startsAt, endsAt, timeZone)}`,
      headers: ["Ticket holder", "E-mail", "Tickets"],
      rows: holders.map(
        ({ displayName, email, isSuspended, ticketCounts }) => ({
          cells: [
            displayName,
            email ?? "",
            isSuspended
              ? "Suspended: no entry"
              : formatTicketCounts(ticketCounts),
          ],
          checkboxCount: isSuspended ? 0 : ticketCounts.validCount,
        }),
      ),
    })),
    ...guestDays.map(({ visitDate, guests }, dayIndex) => ({
      title: `Guests · ${formatDate(visitDate, "long")}, ${dayIndex === 0 ? "until" : "from"} midnight`,
      headers: ["Guest", "Invited by", "Pass"],
      rows: guests.map(({ guestName, hostName, checkedInAt }) => ({
        cells: [
          guestName,
          hostName,
          checkedInAt
            ? `Checked in at ${getWallClockTime(checkedInAt, timeZone)}`
            : "Not used yet",
        ],
        checkboxCount: checkedInAt ? 0 : 1,
      })),
    })),
    {
      title: "Active members",
      headers: ["Member", "Tier", "Valid through"],
      rows: members.map(({ displayName, tierName, expiresAt }) => ({
        cells: [
          displayName,
          tierName ?? "",
          expiresAt ? formatDate(expiresAt, "withYear") : "No expiry",
        ],
        checkboxCount: 1,
      })),
    },
  ];
}

export function renderDoorListHtml(
  doorList: DoorList,
  { name, timeZone }: Venue,
): string {
  const title = escapeHtml(`${name} door list`);
  return `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>${title}</title><style>${STYLESHEET}</style></head>
  <body>
    <h1>${title}</h1>
    <p>As of ${formatDateTime(doorList.generatedAt, timeZone)}. Later sales, transfers, refunds and invitations are not on it.</p>
    ${listSections(doorList, timeZone).map(renderSection).join("")}
  </body>
</html>`;
}
