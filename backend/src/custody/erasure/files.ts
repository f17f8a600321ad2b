import { z } from "zod";
import type { Job } from "../../jobs/queue";

// The payload lies in the database, which must not be able to name any file but an image.
const imageKey = z.string().regex(/^[0-9a-f-]{36}\/[0-9a-f]{2}\/[0-9a-f-]+\.(jpg|png)$/);

export const removeFiles: Job<{ files: string[] }> = {
  name: "remove_erased_files",
  payload: z.object({ files: z.array(imageKey) }),
  async run({ media }, { files }) {
    for (const file of files) await media.remove(file);
  },
};
