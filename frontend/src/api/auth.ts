import { type PhoneSetup, phoneSetupSchema, SECOND } from "@handtrail/domain";
import { z } from "zod";
import type { Endpoint } from "./backend";

/** What the hosted page's redirect and the app together prove. */
export interface SignInProof {
  code: string;
  codeVerifier: string;
  state: string;
}

export const tokenFor = (body: SignInProof): Endpoint<{ token: string }> => ({
  method: "POST",
  path: "/auth/token",
  body,
  reply: z.object({ token: z.string() }),
});

export const sessionEnd: Endpoint<unknown> = {
  method: "POST",
  path: "/auth/signout",
  reply: z.unknown(),
};

export const serverHealth: Endpoint<unknown> = {
  path: "/health",
  reply: z.object({ status: z.literal("ok") }),
  timeout: 8 * SECOND,
};

export const phoneSetup: Endpoint<PhoneSetup> = { path: "/setup/phone", reply: phoneSetupSchema };
