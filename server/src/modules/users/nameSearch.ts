import type { Page, PageQuery } from "@hotcue/core/api/paging";
import { and, sql, type SQL } from "drizzle-orm";
import { selectPage, type PageableSelect } from "../../db/paging.ts";
import { users } from "../../db/schema/users.ts";
import { buildSearchCondition } from "../../db/search.ts";

/** A text is frequent when at least one user in this many matches it. */
const FREQUENT_MATCH_INTERVAL = 8;

/**
 * Selects a page of the users who match `search`, by name. The planner assumes that matches are spread evenly and
 * reads users in name order, which passes most of the table to reach "Zoe". So only a frequent text is found
 * that way; any other comes from the trigram index and is sorted afterwards.
 */
export async function selectUsersByName<Row extends { id: string }>(
  createSelect: () => PageableSelect<Row>,
  {
    search,
    where,
    cursor,
    limit,
  }: PageQuery & { search?: string; where?: SQL },
): Promise<Page<Row>> {
  const isMatch = buildSearchCondition(users.searchText, search);
  const options = {
    cursor,
    limit,
    table: users,
    sortColumns: [users.searchText],
    where: and(where, isMatch),
  };
  if (!isMatch) return selectPage(createSelect(), options);

  const isNearCursor = sql`${users.searchText} <= (
    select search_text from users
    where search_text >= coalesce((select search_text from users where id = ${cursor ?? null}), '')
    order by search_text offset ${limit * FREQUENT_MATCH_INTERVAL} limit 1)`;
  // `is true` rules out the trigram index here, and `|| ''` rules out the name index below.
  const nearPage = await selectPage(createSelect(), {
    ...options,
    where: and(where, isNearCursor, sql`(${isMatch}) is true`),
  });
  if (nearPage.nextCursor) return nearPage;
  return selectPage(createSelect(), {
    ...options,
    sortColumns: [sql`${users.searchText} || ''`],
  });
}
