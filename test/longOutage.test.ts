import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { overHttp } from "../frontend/src/api/httpBackend";
import { signature } from "./support/images";
import { ANDROID_CAPS } from "./support/memoryDevice";
import { memoryPhone } from "./support/memoryPhone";
import { useServer } from "./support/useServer";

const DELIVERIES = 500;
const server = await useServer();

test("500 signed deliveries survive Android's caps, a restart and a moved documents folder", async () => {
  const acme = await server.company();
  const ann = await acme.addEmployee("Ann Reed");
  let hasSignal = true;
  const connect = overHttp((...request) => (hasSignal ? fetch(...request) : Promise.reject()));
  let phone = await memoryPhone({ url: server.url, connect }, acme.clerk);
  const received = await phone.shift.record(
    ...Array.from({ length: DELIVERIES }, (_, i) => ({
      type: "package.created",
      recordId: randomUUID(),
      values: { module: "internal_ops", trackingNo: `ROUND-${i}` },
    })),
  );
  await phone.sync();

  hasSignal = false;
  // Padded to the size that a phone's pad gives, so that together they would overflow the store.
  const signed = Buffer.concat([await signature(), Buffer.alloc(30_000)]);
  for (const { recordId } of received) {
    await phone.assign(recordId, ann);
    await phone.deliver(recordId, signed);
  }
  expect(signed.length * DELIVERIES).toBeGreaterThan(ANDROID_CAPS.total);
  expect(phone.disk.used).toBeLessThan(ANDROID_CAPS.total / 6);

  phone.disk.moveDocuments();
  phone = await phone.restart();
  expect(phone.pending()).toHaveLength(2 * DELIVERIES);
  hasSignal = true;
  expect(await phone.sync()).toBe(true);

  expect([phone.shift.outbox.items.get(), phone.disk.files("images")]).toEqual([[], []]);
  const signedFor = await server.context.db.rows(
    `SELECT FROM packages JOIN images ON images.package_id = packages.id
     WHERE status = 'delivered' AND event_count = 3 AND kind = 'signature'`,
  );
  expect(signedFor).toHaveLength(DELIVERIES);
}, 300_000);
