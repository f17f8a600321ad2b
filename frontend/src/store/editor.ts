import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import type { Endpoint } from "../api/backend";
import type { ResourceCalls } from "../api/resource";
import { useTask } from "../hooks/useTask";
import { usePrompts } from "./prompts";
import { useShift } from "./shift";

/** Sends an admin's change, and resolves once this phone's records and every open list show it. */
export function useAdminChange(): <Reply>(endpoint: Endpoint<Reply>) => Promise<Reply> {
  const shift = useShift();
  const queries = useQueryClient();
  return async (endpoint) => {
    const reply = await shift.online("This change", (backend) => backend.call(endpoint));
    await Promise.allSettled([shift.courier.catchUp(), queries.invalidateQueries()]);
    return reply;
  };
}

export interface Editor<Item> {
  /** Changes an item, or adds one. However often one form tries, it adds one. */
  save(item: Item | undefined, values: unknown): Promise<Item>;
  /** Asks first, and shows how it went. */
  remove(item: Item): Promise<void>;
}

export function useEditor<Item extends { id: string }>(
  calls: ResourceCalls<Item>,
  nameOf: (item: Item) => string,
  consequence: string,
): Editor<Item> {
  const send = useAdminChange();
  const { ask, toast } = usePrompts();
  const [newId] = useState(useShift().device.newId);
  const remove = useTask(async (item: Item) => {
    if (
      !(await ask({
        title: `Delete ${nameOf(item)}?`,
        message: consequence,
        confirm: "Delete",
        danger: true,
      }))
    )
      return;
    await send(calls.remove(item.id));
    toast(`${nameOf(item)} deleted`);
  });
  return {
    async save(item, values) {
      const saved = await send(item ? calls.change(item.id, values) : calls.add(values, newId));
      toast(`${nameOf(saved)} saved`);
      return saved;
    },
    remove: remove.run,
  };
}
