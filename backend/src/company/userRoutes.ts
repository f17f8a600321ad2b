import {
  listedUserSchema,
  pageOf,
  userChangeSchema,
  userInputSchema,
  userQuerySchema,
  userSchema,
} from "@handtrail/domain";
import { SESSION_IDLE_LIMIT } from "../auth/sessions";
import { route } from "../http/route";
import { changeUser, deleteUser, inviteAgain, inviteUser, signOutEverywhere } from "./staffing";
import { getUser, listUsers } from "./users";

const ONE_USER = { path: "/users/:id", access: "admin", reply: userSchema } as const;

export const userRoutes = [
  route({
    method: "get",
    path: "/users",
    summary: "List users, by name, email or phone",
    access: "admin",
    query: userQuerySchema,
    reply: pageOf(listedUserSchema),
    handle: ({ context: { db, clock }, caller, query }) =>
      listUsers(db, caller.company.id, query, new Date(clock().getTime() - SESSION_IDLE_LIMIT)),
  }),
  route({
    ...ONE_USER,
    method: "post",
    path: "/users",
    summary: "Add a user, and send them an invitation",
    status: 201,
    body: userInputSchema,
    handle: ({ context, caller, actionId, body }) => inviteUser(context, caller, actionId, body),
  }),
  route({
    ...ONE_USER,
    method: "get",
    summary: "One user",
    handle: ({ context, caller, id }) => getUser(context.db, caller.company.id, id),
  }),
  route({
    ...ONE_USER,
    method: "patch",
    summary: "Change or deactivate a user. The last active admin stays",
    body: userChangeSchema,
    handle: ({ context, caller, id, body }) => changeUser(context, caller, id, body),
  }),
  route({
    ...ONE_USER,
    method: "delete",
    summary: "Archive a user, and free their email and phone",
    handle: ({ context, caller, id }) => deleteUser(context, caller, id),
  }),
  route({
    ...ONE_USER,
    method: "post",
    path: "/users/:id/invite",
    summary: "Send a user's invitation again",
    handle: ({ context, caller, id }) => inviteAgain(context, caller, id),
  }),
  route({
    ...ONE_USER,
    method: "post",
    path: "/users/:id/signout",
    summary: "End all of a user's sessions",
    handle: ({ context, caller, id }) => signOutEverywhere(context, caller, id),
  }),
];
