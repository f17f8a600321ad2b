import {
  type Changes,
  type Page,
  type Parcel,
  type ParcelDetail,
  type ParcelQuery,
  type Profile,
  Refusal,
  type SyncReply,
  type SyncRequest,
  type UploadFields,
  type UploadReply,
} from "@handtrail/domain";
import type { z } from "zod";

/** One call that needs a connection. The files beside this one list them by subject. */
export interface Endpoint<Reply> {
  method?: "POST" | "PATCH" | "DELETE";
  /** Under /api. */
  path: string;
  query?: Record<string, string | number | boolean | null | undefined>;
  /** JSON, or FormData. */
  body?: unknown;
  /** Makes it safe to send the call again. */
  idempotencyKey?: string;
  /** In milliseconds, for a call that is known to be slow. */
  timeout?: number;
  reply: z.ZodType<Reply>;
}

/** The server, as one signed-in user sees it. A call throws a `Refusal` or `Unreachable`. */
export interface Backend {
  me(): Promise<Profile>;
  sync(request: SyncRequest): Promise<SyncReply>;
  changes(cursor: string | null): Promise<Changes>;
  upload(
    packageId: string,
    imageId: string,
    file: Blob,
    fields: UploadFields,
  ): Promise<UploadReply>;
  parcel(id: string): Promise<ParcelDetail>;
  searchParcels(query: Partial<ParcelQuery>): Promise<Page<Parcel>>;
  call<Reply>(endpoint: Endpoint<Reply>): Promise<Reply>;
  /** The bytes at an address such as a label's, which starts with /api. */
  download(url: string): Promise<Uint8Array<ArrayBuffer>>;
  /** How an image view fetches a photo or a signature. */
  imageSource(url: string): { uri: string; headers: Record<string, string> };
}

/** Told of every call's end: with what went wrong, or with nothing. */
export type CallWatcher = (error?: unknown) => void;

export type Connect = (server: string, token?: string, watch?: CallWatcher) => Backend;

/** No answer came from our server: no signal, a time-out, or a Wi-Fi login page in its place. */
export class Unreachable extends Error {
  constructor(message = "The server cannot be reached. Check the connection and try again.") {
    super(message);
  }
}

export function statusOf(error: unknown): number | undefined {
  return error instanceof Refusal ? error.problem.status : undefined;
}

/** The server's last word on a request, as opposed to "not now" or "sign in first". */
export function isFinal(error: unknown): error is Refusal {
  const status = statusOf(error) ?? 500;
  return status < 500 && ![401, 408, 429].includes(status);
}
