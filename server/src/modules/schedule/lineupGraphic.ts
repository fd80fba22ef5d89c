import type { Venue } from "@hotcue/core/api/me";
import type { SlotDetails } from "@hotcue/core/api/schedule";
import { PERFORMER_ROLE_LABELS } from "@hotcue/core/labels";
import { formatSlotSummary } from "@hotcue/core/rules/schedule";
import { formatDate } from "@hotcue/core/time/format";
import sharp, { type OverlayOptions } from "sharp";
import { renderTemplate } from "../../templates.ts";
import {
  renderFittedColumns,
  type Paragraph,
  type Size,
} from "./renderText.ts";

export type LineupContent = {
  venue: Pick<Venue, "name" | "address">;
  date: string;
  /** At least one, in start order. */
  slots: SlotDetails[];
};

type Box = Size & { left: number; top: number };

const HEADING_BOX: Box = { left: 80, top: 84, width: 920, height: 48 };
const SLOTS_BOX: Box = { left: 80, top: 190, width: 920, height: 940 };
/** Beside the mark that templates/lineupBackground.eta draws. */
const VENUE_BOX: Box = { left: 188, top: 1186, width: 620, height: 84 };
const COLUMN_GAP = 40;

const MAX_SINGLE_COLUMN_ENTRY_COUNT = 8;
const MAX_ENTRY_COUNT = 24;
/** A word that needs a smaller font than this to fit its column is broken instead. */
const MIN_UNBROKEN_FONT_SIZE = 40;
/** A generous average advance of Inter Bold, in em. */
const GLYPH_WIDTH_EM = 0.68;
const ROW_HEIGHT_EM = 2.1;
/** A column is at least this wide, so that a typical name and its details take one line each. */
const NAME_LINE_WIDTH_EM = 8.5;
const DETAIL_LINE_WIDTH_EM = 20;

const NAME_COLOR = "#FFFFFF";
const HEADING_COLOR = "#FFA500";
const DETAIL_COLOR = "#FFDDA8";

/** Fits equal columns of `box.width` side by side, centred vertically in `box`. */
async function renderBox(
  box: Box,
  maxFontSize: number,
  createColumns: (fontSize: number) => Paragraph[][],
): Promise<OverlayOptions[]> {
  const { layers, height } = await renderFittedColumns(
    createColumns,
    maxFontSize,
    box,
  );
  return layers.map((layer, columnIndex) => ({
    ...layer,
    left: box.left + columnIndex * (box.width + COLUMN_GAP),
    top: box.top + Math.round((box.height - height) / 2),
  }));
}

function createNameParagraph(text: string, fontSize: number): Paragraph {
  return {
    text,
    fontSize,
    color: NAME_COLOR,
    letterSpacing: -0.02 * fontSize,
    marginTop: 0.45 * fontSize,
  };
}

function createSlotParagraphs(
  slot: SlotDetails,
  fontSize: number,
  columnWidth: number,
): Paragraph[] {
  return [
    createNameParagraph(slot.performerName, fontSize),
    {
      text: `${formatSlotSummary(slot)} · ${PERFORMER_ROLE_LABELS[slot.role]}`,
      fontSize: Math.min(
        0.75 * fontSize,
        16 + 0.16 * fontSize,
        columnWidth / DETAIL_LINE_WIDTH_EM,
      ),
      color: DETAIL_COLOR,
      marginTop: 0.08 * fontSize,
    },
  ];
}

/** Returns an upper bound, from which fitting takes few steps. */
function estimateNameFontSize(
  slots: SlotDetails[],
  rowCount: number,
  { width, height }: Size,
): number {
  const words = slots.flatMap(({ performerName }) => performerName.split(" "));
  const unbrokenFontSize =
    width / (GLYPH_WIDTH_EM * Math.max(...words.map(({ length }) => length)));
  return Math.min(
    width / NAME_LINE_WIDTH_EM,
    height / (ROW_HEIGHT_EM * rowCount),
    Math.max(MIN_UNBROKEN_FONT_SIZE, unbrokenFontSize),
  );
}

function renderSlots(slots: SlotDetails[]): Promise<OverlayOptions[]> {
  const entryCount = Math.min(slots.length, MAX_ENTRY_COUNT);
  const listedSlots =
    slots.length > entryCount ? slots.slice(0, entryCount - 1) : slots;
  const omittedCount = slots.length - listedSlots.length;
  const columnCount = entryCount > MAX_SINGLE_COLUMN_ENTRY_COUNT ? 2 : 1;
  const rowCount = Math.ceil(entryCount / columnCount);
  const columnBox = {
    ...SLOTS_BOX,
    width: (SLOTS_BOX.width + COLUMN_GAP) / columnCount - COLUMN_GAP,
  };

  function createColumns(fontSize: number): Paragraph[][] {
    const entries = listedSlots.map((slot) =>
      createSlotParagraphs(slot, fontSize, columnBox.width),
    );
    if (omittedCount > 0)
      entries.push([createNameParagraph(`+ ${omittedCount} more`, fontSize)]);
    return Array.from({ length: columnCount }, (_, index) =>
      entries.slice(index * rowCount, (index + 1) * rowCount).flat(),
    );
  }

  return renderBox(
    columnBox,
    estimateNameFontSize(listedSlots, rowCount, columnBox),
    createColumns,
  );
}

/** Returns a 1080×1350 JPEG. */
export async function renderLineupGraphic({
  venue,
  date,
  slots,
}: LineupContent): Promise<Buffer> {
  const overlays = await Promise.all([
    renderBox(HEADING_BOX, 52, (fontSize) => [
      [
        {
          text: `${formatDate(date)} · Lineup`.toUpperCase(),
          fontSize,
          color: HEADING_COLOR,
          letterSpacing: 5,
        },
      ],
    ]),
    renderSlots(slots),
    renderBox(VENUE_BOX, 40, (fontSize) => [
      [
        { text: venue.name, fontSize, color: NAME_COLOR },
        {
          text: venue.address,
          fontSize: 0.65 * fontSize,
          color: DETAIL_COLOR,
          marginTop: 4,
        },
      ],
    ]),
  ]);
  return sharp(Buffer.from(renderTemplate("lineupBackground", {})))
    .composite(overlays.flat())
    .jpeg({ quality: 88, chromaSubsampling: "4:4:4" })
    .toBuffer();
}
