import { createRequire } from "node:module";
import sharp, { type CreateRaw } from "sharp";
import { renderTemplate } from "../../templates.ts";

const FONT_FILE = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
);
/** At this resolution one point is one pixel. */
const TEXT_DPI = 72;
const MIN_FONT_SIZE = 10;
const EMOJI_PATTERN =
  /\p{Extended_Pictographic}\uFE0F|\p{Emoji_Presentation}/gu;

/** All lengths are pixels. */
export type Paragraph = {
  text: string;
  fontSize: number;
  color: string;
  letterSpacing?: number;
  marginTop?: number;
};

export type Size = { width: number; height: number };

/** Uncompressed pixels, cropped to the glyphs, in the form that sharp's `composite` takes. */
export type TextLayer = { input: Buffer; raw: CreateRaw };

/** Removes line separators, and emoji, which Inter lacks and Pango would draw as boxes. */
function normalizeParagraph(paragraph: Paragraph): Paragraph {
  return {
    ...paragraph,
    text: paragraph.text
      .replace(EMOJI_PATTERN, " ")
      .replace(/\s+/g, " ")
      .trim(),
  };
}

async function renderParagraphs(
  paragraphs: Paragraph[],
  width: number,
): Promise<TextLayer> {
  const { data, info } = await sharp({
    text: {
      text: renderTemplate("lineupText", {
        paragraphs: paragraphs.map(normalizeParagraph),
      }),
      font: "Inter Bold",
      fontfile: FONT_FILE,
      dpi: TEXT_DPI,
      width,
      wrap: "word-char",
      rgba: true,
    },
  })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    raw: { width: info.width, height: info.height, channels: info.channels },
  };
}

/**
 * Renders the columns that `createColumns` returns, wrapped to `columnSize.width`.
 * Starts at `fontSize` and reduces it until the tallest column fits `columnSize.height`.
 */
export async function renderFittedColumns(
  createColumns: (fontSize: number) => Paragraph[][],
  fontSize: number,
  columnSize: Size,
): Promise<{ layers: TextLayer[]; height: number }> {
  const layers = await Promise.all(
    createColumns(fontSize).map((paragraphs) =>
      renderParagraphs(paragraphs, columnSize.width),
    ),
  );
  const height = Math.max(...layers.map(({ raw }) => raw.height));
  if (height <= columnSize.height || fontSize <= MIN_FONT_SIZE)
    return { layers, height };
  // The height of wrapped text grows with at most the square of the font size.
  const scale = Math.min(0.96, Math.sqrt(columnSize.height / height));
  return renderFittedColumns(
    createColumns,
    Math.max(MIN_FONT_SIZE, Math.floor(fontSize * scale)),
    columnSize,
  );
}
