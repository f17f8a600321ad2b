import { randomUUID } from "node:crypto";
import { onTestFinished } from "vitest";
import { lostWorkIn } from "../../frontend/src/services/attention";
import { Session } from "../../frontend/src/services/session";
import { dataUri, memoryDevice } from "./memoryDevice";

/** The app's services on a device in memory, signed in and synced if a user is given. */
export async function memoryPhone(backend, user?, deviceOptions = {}) {
  const device = memoryDevice(deviceOptions);
  const session = new Session(device, backend.connect, backend.url);
  const shift = () => session.state.get().shift;
  const close = () => shift()?.close();
  onTestFinished(close);

  const record = async (type, recordId, values?, imageUri?) =>
    (await shift().record({ type, recordId, values, imageUri }))[0];
  const phone = {
    session,
    disk: device.disk,
    get shift() {
      return shift();
    },
    sync: () => shift().courier.syncNow(),
    async signIn({ token }) {
      await session.adopt(backend.url, token);
      await phone.sync();
    },
    restart(options = {}) {
      close();
      device.disk.watchers.clear();
      return memoryPhone(backend, undefined, { ...deviceOptions, ...options, disk: device.disk });
    },
    parcel: (id) => shift().view.get().parcel(id),
    pending: () => shift().outbox.pending(),
    lost: () => lostWorkIn(shift().view.get()),
    record,
    /** Gives the parcel's id. */
    async receive(trackingNo = `PKG-${randomUUID().slice(0, 8)}`) {
      const values = { module: "internal_ops", trackingNo };
      return (await record("package.created", randomUUID(), values)).recordId;
    },
    assign: (id, employee) => record("package.assigned", id, { recipientEmployeeId: employee.id }),
    photograph: (id, bytes = "a photo") => record("package.photo", id, {}, dataUri(bytes)),
    deliver(id, bytes = "a signature") {
      const { recipientEmployeeId } = phone.parcel(id);
      const values = { signedBy: "A. Recipient", recipientEmployeeId };
      return record("package.delivered", id, values, dataUri(bytes));
    },
  };
  await session.restore();
  if (user) await phone.signIn(user);
  return phone;
}
