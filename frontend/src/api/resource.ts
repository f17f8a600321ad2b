import { parseInput } from "@handtrail/domain";
import { z } from "zod";
import type { Endpoint } from "./backend";

export interface ResourceCalls<Item> {
  /** Adding twice with one key adds once. */
  add(values: unknown, idempotencyKey: string): Endpoint<Item>;
  change(id: string, values: unknown): Endpoint<Item>;
  remove(id: string): Endpoint<unknown>;
}

/** The usual verbs on a list that admins keep. A form's values are checked before they are sent. */
export function resource<Item>(
  path: string,
  reply: z.ZodType<Item>,
  input: z.ZodType,
): ResourceCalls<Item> {
  return {
    add: (values, idempotencyKey) => ({
      method: "POST",
      path,
      body: parseInput(input, values),
      idempotencyKey,
      reply,
    }),
    change: (id, values) => ({
      method: "PATCH",
      path: `${path}/${id}`,
      body: parseInput(input, values),
      reply,
    }),
    remove: (id) => ({ method: "DELETE", path: `${path}/${id}`, reply: z.unknown() }),
  };
}
