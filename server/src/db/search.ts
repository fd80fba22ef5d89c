import { and, sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** Removes case and accents from `value` in SQL. */
export function normalizeSearchText(value: SQLWrapper | string): SQL<string> {
  return sql`normalize_search_text(${value})`;
}

/** Builds a condition that holds when `normalizedText` contains every word of `searchText`; undefined for no words. */
export function buildSearchCondition(
  normalizedText: SQLWrapper,
  searchText: string = "",
): SQL | undefined {
  const words = searchText.split(/\s+/).filter(Boolean);
  // LIKE metacharacters are escaped after normalisation, which can produce them: "％" becomes "%".
  return and(
    ...words.map(
      (word) =>
        sql`${normalizedText} like '%' || regexp_replace(${normalizeSearchText(word)}, '[%_\\\\]', '\\\\\\&', 'g') || '%'`,
    ),
  );
}
