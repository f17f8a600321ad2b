import { idField, instantField, type Page, refuseField, textField } from "@handtrail/domain";
import { z } from "zod";
import type { Bind } from "./search";

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString("base64url");
}

export function readCursor<T>(schema: z.ZodType<T>, cursor: string): T {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    return refuseField("cursor", "This cursor is not valid. Start again from the first page.");
  }
}

export interface PageRequest {
  cursor?: string;
  limit: number;
}

interface Keyset<Row> {
  /** The condition for rows beyond the cursor, if there is one. */
  beyond: string | undefined;
  /** ORDER BY and LIMIT. It fetches one row too many, to learn whether a page follows. */
  tail: string;
  page<R extends Row>(rows: R[]): Page<R>;
}

interface Ordering<Row> {
  column: string;
  descending: boolean;
  field: z.ZodType<string>;
  keyOf(row: Row): string;
}

function keyset<Row extends { id: string }>(
  { cursor, limit }: PageRequest,
  bind: Bind,
  order: Ordering<Row>,
): Keyset<Row> {
  const { column, descending, field, keyOf } = order;
  const position = cursor ? readCursor(z.tuple([field, idField]), cursor) : undefined;
  const direction = descending ? "DESC" : "ASC";
  return {
    beyond:
      position && `(${column}, id) ${descending ? "<" : ">"} (${position.map(bind).join(", ")})`,
    tail: `ORDER BY ${column} ${direction}, id ${direction} LIMIT ${limit + 1}`,
    page(rows) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit),
        next: last ? writeCursor([keyOf(last), last.id]) : null,
      };
    },
  };
}

export function newestFirst(
  request: PageRequest,
  bind: Bind,
): Keyset<{ id: string; createdAt: string }> {
  return keyset(request, bind, {
    column: "created_at",
    descending: true,
    field: instantField,
    keyOf: (row) => row.createdAt,
  });
}

/** `keyOf` must give, for a row, the text that the column holds. */
export function alphabetical<Row extends { id: string }>(
  request: PageRequest,
  bind: Bind,
  column: string,
  keyOf: (row: Row) => string,
): Keyset<Row> {
  return keyset(request, bind, { column, descending: false, field: textField(2000), keyOf });
}
