import {
  type DaySpan,
  type Module,
  type Page,
  type RegisterName,
  requireModule,
} from "@handtrail/domain";
import type { Response } from "express";
import { NIL } from "uuid";
import type { z } from "zod";
import type { Caller } from "../auth/caller";
import { adminChange } from "../company/adminLog";
import type { Context } from "../context";
import type { Sql } from "../db/database";
import { writeCursor } from "../db/paging";
import { sendCsv, type SheetColumns } from "./csv";
import { timeSpanOf } from "./days";

const EXPORT_BATCH = 1000;

interface Paging {
  cursor?: string;
  limit: number;
}

/** One kind of record, as an admin lists and exports it. */
export interface Register<Filters extends DaySpan, Row extends { createdAt: string }, Line> {
  name: RegisterName;
  module?: Module;
  filters: z.ZodType<Filters>;
  pageQuery: z.ZodType<NoInfer<Filters> & Paging>;
  line: z.ZodType<Line>;
  /** It must page by `newestFirst`. */
  search(sql: Sql, caller: Caller, request: NoInfer<Filters> & Paging): Promise<Page<Row>>;
  describe(sql: Sql, companyId: string, rows: NoInfer<Row>[]): Promise<Line[]>;
  sheet: SheetColumns<NoInfer<Line>>;
}

export async function registerPage<
  Filters extends DaySpan,
  Row extends { createdAt: string },
  Line,
>(
  register: Register<Filters, Row, Line>,
  sql: Sql,
  caller: Caller,
  request: Filters & Paging,
): Promise<Page<Line>> {
  if (register.module) requireModule(caller, register.module);
  // The list is in order of time, so a span of days is only where it starts and stops.
  const { start, end } = await timeSpanOf(sql, caller.company.timezone, request);
  const cursor = request.cursor ?? (end ? writeCursor([end, NIL]) : undefined);
  const page = await register.search(sql, caller, { ...request, cursor });
  const rows = start ? page.items.filter(({ createdAt }) => createdAt >= start) : page.items;
  return {
    items: await register.describe(sql, caller.company.id, rows),
    next: rows.length === page.items.length ? page.next : null,
  };
}

export async function exportRegister<
  Filters extends DaySpan,
  Row extends { createdAt: string },
  Line,
>(
  register: Register<Filters, Row, Line>,
  context: Context,
  caller: Caller,
  filters: Filters,
  response: Response,
): Promise<void> {
  const pageAt = (cursor?: string): Promise<Page<Line>> =>
    registerPage(register, context.db, caller, { ...filters, cursor, limit: EXPORT_BATCH });
  // Read before the first byte is sent, while a refusal can still be answered as one.
  let page = await pageAt();
  await adminChange(context, caller, (_, log) => log(`Exported ${register.name}`));

  async function* batches(): AsyncGenerator<Line[]> {
    yield page.items;
    while (page.next) {
      page = await pageAt(page.next);
      yield page.items;
    }
  }
  const { name, sheet } = register;
  await sendCsv(
    response,
    { name, ...sheet, timezone: caller.company.timezone, madeAt: context.clock() },
    batches(),
  );
}
