import type { Page } from "@handtrail/domain";
import { prepared, type Sql } from "./database";
import { newestFirst, type PageRequest } from "./paging";
import { allOf, type Bind, Bindings, containsWords, holdsWords, type TypedBind } from "./search";

const ORDER_BY = "ORDER BY created_at DESC, id DESC";
/** A query is frequent if it matches this many rows of the sample. */
const FREQUENT_MATCH_COUNT = 3;
const MAX_SCANNED_ROWS_PER_RESULT = 256;

/** One way in which a row can match a query, as two equivalent SQL conditions. */
export interface Matcher {
  /** Tests one given row. */
  buildRowCondition(bind: TypedBind): string;
  /** Finds all matching rows through an index. */
  buildIndexCondition(bind: TypedBind): string;
}

interface ListRequest extends PageRequest {
  table: string;
  fields: string;
  companyId: string;
  buildFilters(bind: Bind): Parameters<typeof allOf>;
  /** Empty for a list without a search. */
  query: string;
  /** A row matches `query` if any one of these matches. */
  matchers: Matcher[];
}

interface ListedRow {
  id: string;
  createdAt: string;
}

export function matchWords(column: string, words: string[]): Matcher {
  return {
    buildRowCondition: (bind) => containsWords(column, words, bind),
    buildIndexCondition: (bind) => holdsWords(column, words, bind),
  };
}

function joinRowConditions({ matchers }: ListRequest, bind: TypedBind): string {
  return matchers.map((matcher) => `(${matcher.buildRowCondition(bind)})`).join(" OR ");
}

function buildWhere(request: ListRequest, bind: Bind): string {
  return allOf(
    `company_id = ${bind(request.companyId)}`,
    ...request.buildFilters(bind),
    newestFirst(request, bind).beyond,
  );
}

function listRows<Row>(sql: Sql, request: ListRequest): Promise<Row[]> {
  const { bind, values } = new Bindings();
  return sql.rows(
    `SELECT ${request.fields} FROM ${request.table} WHERE ${buildWhere(request, bind)}
     ${ORDER_BY} LIMIT ${request.limit + 1}`,
    values,
  );
}

/**
 * Returns undefined, without reading the indexes, if the query is frequent in a sample of
 * `sampleSize` rows, or the company has fewer rows. A `sampleSize` of 0 always reads them.
 */
async function searchIndexes<Row extends ListedRow>(
  sql: Sql,
  request: ListRequest,
  sampleSize: number,
): Promise<Row[] | undefined> {
  const { table, fields, companyId, matchers, limit } = request;
  const { bind, bindOpaque, values } = new Bindings();
  // One row if the lookups should run. Ids are random, so the lowest ids are a uniform sample.
  const guard = `
    SELECT FROM (
      SELECT * FROM ${table} WHERE company_id = ${bindOpaque(companyId, "uuid")}
      ORDER BY id LIMIT ${sampleSize}
    ) ${table}
    HAVING count(*) = ${sampleSize}
      AND count(*) FILTER (WHERE ${joinRowConditions(request, bindOpaque)}) < ${FREQUENT_MATCH_COUNT}`;
  const lookups = matchers.map(
    (matcher) => `SELECT * FROM ${table} WHERE ${matcher.buildIndexCondition(bindOpaque)}`,
  );
  // OFFSET 0 keeps the filters out of the lookups, so that they use only the search indexes.
  const statement = prepared(`
    SELECT DISTINCT ON (created_at, id) ${fields}
    FROM (${guard}) guard
    LEFT JOIN (${lookups.join(" UNION ALL ")} OFFSET 0) ${table} ON ${buildWhere(request, bind)}
    ${ORDER_BY} LIMIT ${bind(limit + 1)}`);
  const rows = await sql.rows<Row>(statement, values);
  // Without a match, the left join returns one row of nulls.
  return rows.length === 0 ? undefined : rows.filter(({ id }) => id !== null);
}

/** Tests rows in page order. Returns undefined if it reaches its row limit before the page is full. */
async function scanNewestRows<Row>(sql: Sql, request: ListRequest): Promise<Row[] | undefined> {
  const { table, fields, limit } = request;
  const { bind, values } = new Bindings();
  const maxScannedRows = limit * MAX_SCANNED_ROWS_PER_RESULT;
  const rows = await sql.rows<Row & { isAtLimit?: boolean }>(
    `SELECT ${fields}, "isAtLimit" FROM (
       SELECT *, row_number() OVER (${ORDER_BY}) = ${maxScannedRows} AS "isAtLimit"
       FROM ${table} WHERE ${buildWhere(request, bind)} ${ORDER_BY} LIMIT ${maxScannedRows}
     ) ${table}
     WHERE "isAtLimit" OR ${joinRowConditions(request, bind)}
     ${ORDER_BY} LIMIT ${limit + 1}`,
    values,
  );
  if (rows.some(({ isAtLimit }) => isAtLimit)) return undefined;
  for (const row of rows) delete row.isAtLimit;
  return rows;
}

/**
 * A search index returns every match, unordered, so a frequent query such as "1Z" would read most
 * of the history. A scan in page order answers it from a few hundred rows. The planner's estimates
 * for substrings are too poor to choose between the two, so a sample of the rows decides.
 */
async function searchRows<Row extends ListedRow>(sql: Sql, request: ListRequest): Promise<Row[]> {
  // Four consecutive digits are either rare or part of a shared prefix, so a small sample suffices.
  const sampleSize = /\d{4}/.test(request.query) ? 64 : 512;
  return (
    (await searchIndexes<Row>(sql, request, sampleSize)) ??
    (await scanNewestRows<Row>(sql, request)) ??
    (await searchIndexes<Row>(sql, request, 0)) ??
    []
  );
}

/** One page of a table that grows with the history, filtered and optionally searched. */
export async function listNewestFirst<Row extends ListedRow>(
  sql: Sql,
  request: ListRequest,
): Promise<Page<Row>> {
  const rows = await (request.query ? searchRows<Row>(sql, request) : listRows<Row>(sql, request));
  return newestFirst(request, new Bindings().bind).page(rows);
}
