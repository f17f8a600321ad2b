import { z } from "zod";
import { idField, pageQuerySchema } from "../fields";
import { parcelEventSchema } from "../packages/event";
import { parcelSchema } from "../packages/parcel";

/** An action that lost, until a person dismisses it or applies it again. */
export const openConflictSchema = z
  .object({
    /** The action's id. */
    id: z.string(),
    createdAt: z.string(),
    /** What was not applied, with who did it and where. */
    event: parcelEventSchema,
    /** As it stands now. */
    package: parcelSchema,
  })
  .meta({ id: "Conflict" });
export type OpenConflict = z.infer<typeof openConflictSchema>;

export const conflictQuerySchema = pageQuerySchema.extend({ siteId: idField.optional() });
export type ConflictQuery = z.infer<typeof conflictQuerySchema>;
