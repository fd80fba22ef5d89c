import { and, like, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";

const SHORT_WORD_PATTERN = /^[a-z]{1,2}$/i;
const WORD_START_PATTERNS = ["", "% ", "%-"];

/** Removes case and accents from `value` in SQL. */
export function normalizeSearchText(value: SQLWrapper | string): SQL<string> {
  return sql`normalize_search_text(${value})`;
}

function buildWordCondition(
  normalizedText: SQL,
  word: string,
): SQL | undefined {
  // One or two letters form a trigram, and so can use the index, only at the start of a word.
  if (SHORT_WORD_PATTERN.test(word))
    return or(
      ...WORD_START_PATTERNS.map((prefix) =>
        like(normalizedText, `${prefix}${word.toLowerCase()}%`),
      ),
    );
  // Most addresses share their domain's trigrams, so only the local part goes to the index.
  const [localPart = "", domain] = word.split("@");
  if (domain && localPart.length >= 3)
    return and(
      buildWordCondition(normalizedText, localPart),
      sql`strpos(${normalizedText}, ${normalizeSearchText(word)}) > 0`,
    );
  // LIKE metacharacters are escaped after normalisation, which can produce them: "％" becomes "%".
  return sql`${normalizedText} like '%' || regexp_replace(${normalizeSearchText(word)}, '[%_\\\\]', '\\\\\\&', 'g') || '%'`;
}

/** Builds a condition that holds when `normalizedText` contains every word of `searchText`; undefined for no words. */
export function buildSearchCondition(
  normalizedText: SQLWrapper,
  searchText: string = "",
): SQL | undefined {
  const words = searchText.split(/\s+/).filter(Boolean);
  return and(
    ...words.map((word) => buildWordCondition(sql`${normalizedText}`, word)),
  );
}
