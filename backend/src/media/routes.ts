import { LIMITS, uploadFieldsSchema, uploadReplySchema } from "@handtrail/domain";
import { route } from "../http/route";
import { addImage, readImage } from "./images";

export const mediaRoutes = [
  route({
    method: "post",
    path: "/packages/:id/photos",
    summary: "Upload a photo or a signature",
    access: "staff",
    status: 201,
    uploadLimit: LIMITS.imageBytes,
    body: uploadFieldsSchema,
    reply: uploadReplySchema,
    handle: ({ context, caller, id, actionId, file, body }) =>
      addImage(context, caller, id, actionId, file, body),
  }),
  route({
    method: "get",
    path: "/media/:id",
    summary: "A photo or a signature",
    access: "staff",
    reply: "image/*",
    async handle({ context, caller, id, response }) {
      const { type, bytes } = await readImage(context, caller, id);
      response.type(type).send(bytes);
    },
  }),
];
