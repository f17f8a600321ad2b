import {
  type Access,
  type ActionType,
  found,
  idField,
  kindOf,
  masterSchema,
  orderSchema,
  parcelSchema,
  parsePayload,
  type RecordKind,
  Refusal,
  refuseField,
  versionField,
} from "@handtrail/domain";
import { v5 as idFromName } from "uuid";
import { z } from "zod";
import { type Route, route } from "../http/route";
import { actorOf } from "./actor";
import { commitRequest } from "./groupCommit";
import { buildSingleRequest } from "./writePath";

const KINDS: Record<RecordKind, { access: Access; reply: z.ZodType }> = {
  // A package's module is checked by the rule, once the package is known.
  packages: { access: "staff", reply: parcelSchema },
  orders: { access: "click_collect", reply: orderSchema },
  masters: { access: "crossdock", reply: masterSchema },
};

const bodySchema = z.looseObject({ id: idField.optional(), version: versionField.optional() });

interface ActionRoute extends Pick<Route, "method" | "path" | "summary" | "status"> {
  /** Of several, the body's `type` picks one by the part after the dot, unless `choose` does. */
  actions: [ActionType, ...ActionType[]];
  choose?(body: object): ActionType;
}

export const shortType = (type: ActionType): string => type.slice(type.indexOf(".") + 1);

function chooseByType(actions: ActionRoute["actions"], type: unknown): ActionType {
  if (actions.length === 1) return actions[0];
  return (
    actions.find((action) => shortType(action) === type) ??
    refuseField("type", `The type must be one of: ${actions.map(shortType).join(", ")}.`)
  );
}

/** A REST call that is one action: the body is its payload, and the answer is its record. */
export function actionRoute({ choose, ...description }: ActionRoute): Route {
  const kind = kindOf(description.actions[0]);
  return route({
    ...description,
    ...KINDS[kind],
    body: bodySchema,
    async handle({
      context,
      caller,
      response,
      actionId,
      id: pathId,
      body: { id, version, type: named, ...fields },
    }) {
      const type = choose?.(fields) ?? chooseByType(description.actions, named);
      // Made from the action's id, so that a repeated request names the same new record.
      const recordId = pathId || id || idFromName(actionId, caller.company.id);
      const deed = { id: actionId, type, recordId, version, payload: parsePayload(type, fields) };
      const reply = await commitRequest(
        context.db,
        buildSingleRequest(caller, actorOf(context, caller), deed),
      );

      const outcome = found(reply.outcomes[0], "outcome");
      const { result, problem, duplicate } = outcome;
      const record = reply[kind].find((row) => row.id === outcome.recordId);
      if (problem && result === "conflict")
        return void response.status(problem.status).json({ ...problem, record });
      // A closed duplicate parks a queued receive. A caller who is waiting gets the record instead.
      if (problem && !(duplicate && record && !pathId)) throw Refusal.of(problem);
      if (duplicate) response.status(200);
      return found(record, "record");
    },
  });
}
