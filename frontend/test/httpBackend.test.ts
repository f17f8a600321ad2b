// The responses here behave as expo/fetch's do when the connection drops after the headers.
import { MINUTE } from "@handtrail/domain";
import { afterEach, expect, test, vi } from "vitest";
import { Unreachable } from "../src/api/backend";
import { overHttp } from "../src/api/httpBackend";

const createBackend = (response) => overHttp(async () => response)("https://handtrail.example");

afterEach(() => vi.useRealTimers());

test("a call times out if its body read never settles", async () => {
  vi.useFakeTimers();
  const backend = createBackend({ ok: true, status: 200, json: () => new Promise(() => {}) });
  const rejection = expect(backend.me()).rejects.toBeInstanceOf(Unreachable);
  await vi.advanceTimersByTimeAsync(MINUTE);
  await rejection;
});

test("a download shorter than its Content-Length is rejected", async () => {
  const backend = createBackend(new Response("%PDF", { headers: { "Content-Length": "900" } }));
  await expect(backend.download("/api/label.pdf")).rejects.toBeInstanceOf(Unreachable);
});

test("the Content-Length of a compressed download is ignored", async () => {
  const headers = { "Content-Length": "24", "Content-Encoding": "gzip" };
  const backend = createBackend(new Response("%PDF", { headers }));
  expect(await backend.download("/api/label.pdf")).toHaveLength(4);
});
