import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { grantFor, issueOperatorCode, tradeGrant } from "../src/auth/signIn";
import { sha256 } from "../src/secrets";
import { ok, unique } from "../../test/support/staff";
import { useServer } from "../../test/support/useServer";

const server = await useServer();
const { context, mailbox } = server;
const acme = await server.company();
const { admin, siteId } = acme;
const newcomer = (fields = {}) => ({
  name: "Nina Øst",
  role: "clerk",
  siteId,
  email: `${unique("nina")}@example.com`,
  ...fields,
});
const app = { state: "state", code_challenge: sha256("verifier").toString("base64url") };

/** A user with a session, an unused code and an untraded grant, and a way to learn which still work. */
async function halfSignedIn() {
  const user = await acme.hire("clerk");
  const grant = await grantFor(
    context,
    user.email,
    await issueOperatorCode(context, user.email),
    app,
  );
  const code = await issueOperatorCode(context, user.email);
  const works = (attempt) =>
    attempt.then(
      () => true,
      () => false,
    );
  const access = async (email = user.email) => ({
    session: await works(ok(user.get("/me"))),
    code: await works(grantFor(context, email, code, app)),
    grant: await works(tradeGrant(context, { code: grant, codeVerifier: "verifier" })),
  });
  return { user, access };
}
const NONE = { session: false, code: false, grant: false };

test("an invitation names the company and the server, and a retry adds nobody", async () => {
  const [input, key] = [newcomer({ phone: "07400 123456" }), randomUUID()];
  const first = await admin.post("/users", input, { key });
  expect(first).toMatchObject({ status: 201, body: { active: true, phone: "+447400123456" } });
  expect(await ok(admin.post("/users", input, { key }))).toEqual(first.body);
  await server.drainJobs();
  const mails = mailbox.to(input.email);
  expect(mails.map(({ subject }) => subject)).toEqual(["Acme Ltd has invited you to Handtrail"]);
  expect(mails[0].text).toContain(server.url);
});

test("an invitation outlasts a mail server that is down, and can be sent again three times", async () => {
  const user = await ok(admin.post("/users", newcomer()));
  mailbox.refuseWith = 451;
  await server.drainJobs();
  mailbox.refuseWith = undefined;
  await server.drainJobs(60_000);
  expect(mailbox.to(user.email)).toHaveLength(1);

  const statuses = [];
  for (let i = 0; i < 4; i++) statuses.push((await admin.post(`/users/${user.id}/invite`)).status);
  expect(statuses).toEqual([200, 200, 200, 429]);
  await server.drainJobs();
  expect(mailbox.to(user.email)).toHaveLength(2);
});

test("a user without an email needs a server that sends texts", async ({ onTestFinished }) => {
  const { texter } = context;
  onTestFinished(() => void (context.texter = texter));
  const input = newcomer({ email: "", phone: "07400 123457" });
  context.texter = null;
  expect((await admin.post("/users", input)).body.details.email).toMatch(/cannot send/);

  const texts = [];
  context.texter = { send: async (...text) => void texts.push(text) };
  await ok(admin.post("/users", input));
  await server.drainJobs();
  expect(texts).toEqual([["+447400123457", expect.stringContaining(server.url)]]);
});

test("bad input is refused beside its field", async () => {
  const faults = async (fields) =>
    Object.keys((await admin.post("/users", newcomer(fields))).body.details);
  expect(await faults({ email: acme.clerk.email.toUpperCase() })).toEqual(["email"]);
  expect(await faults({ email: null })).toEqual(["email"]);
  expect(await faults({ phone: "12" })).toEqual(["phone"]);
  expect(
    (await admin.post("/users", newcomer({ siteId: (await server.company()).siteId }))).status,
  ).toBe(404);
});

test("a new role or site applies at once, and signs nobody out", async () => {
  const { user, access } = await halfSignedIn();
  const depot = await acme.addSite("Depot");
  await ok(admin.patch(`/users/${user.id}`, { role: "dock", siteId: depot.id }));
  expect(await ok(user.get("/me"))).toMatchObject({
    modules: ["crossdock"],
    user: { siteId: depot.id, email: user.email },
  });
  expect(await access()).toEqual({ session: true, code: true, grant: true });
});

test("deactivation ends sessions, codes and grants, and reactivation brings none back", async () => {
  const { user, access } = await halfSignedIn();
  await ok(admin.patch(`/users/${user.id}`, { active: false }));
  expect((await user.get("/me")).status).toBe(401);
  await ok(admin.patch(`/users/${user.id}`, { active: true }));
  expect(await access()).toEqual(NONE);
});

test("signing out everywhere ends them too", async () => {
  const { user, access } = await halfSignedIn();
  await ok(admin.post(`/users/${user.id}/signout`));
  expect(await access()).toEqual(NONE);
});

test("correcting an email shuts out whoever had the old one, unless it is one's own", async () => {
  const { user, access } = await halfSignedIn();
  const { email } = await ok(admin.patch(`/users/${user.id}`, { email: newcomer().email }));
  expect(await access(email)).toEqual(NONE);
  await ok(admin.patch(`/users/${admin.id}`, { email: newcomer().email }));
  expect((await admin.get("/me")).status).toBe(200);
});

test("deleting frees the email and phone, and history keeps the name", async () => {
  const { user, access } = await halfSignedIn();
  const logins = { email: user.email, phone: "+447400123458" };
  await ok(admin.patch(`/users/${user.id}`, logins));
  const parcel = await user.receive();
  await ok(admin.delete(`/users/${user.id}`));

  expect(await access()).toEqual(NONE);
  expect((await admin.patch(`/users/${user.id}`, { active: true })).status).toBe(404);
  expect((await admin.post("/users", newcomer(), { key: user.id })).status).toBe(404);
  expect(await ok(admin.post("/users", newcomer(logins)))).toMatchObject(logins);
  expect((await ok(admin.get(`/packages/${parcel.id}`))).events[0].userName).toBe(user.name);
});

const REMOVALS = {
  demoted: (by, { id }) => by.patch(`/users/${id}`, { role: "clerk" }),
  deactivated: (by, { id }) => by.patch(`/users/${id}`, { active: false }),
  deleted: (by, { id }) => by.delete(`/users/${id}`),
};

test.each(Object.entries(REMOVALS))("the last active admin is never %s", async (_, remove) => {
  expect((await remove(admin, admin)).body.code).toBe("last_admin");
  expect((await ok(admin.get("/me"))).user).toMatchObject({ role: "admin", active: true });

  for (let round = 0; round < 5; round++) {
    const { id, admin: one, hire } = await server.company();
    const other = await hire("admin");
    const answers = await Promise.all([remove(one, other), remove(other, one)]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(
      await context.db.rows(
        "SELECT FROM users WHERE company_id = $1 AND role = 'admin' AND active",
        [id],
      ),
    ).toHaveLength(1);
  }
});

test("users are found without accents, filtered and paged", async () => {
  const firm = await server.company();
  await ok(firm.admin.post("/users", newcomer({ siteId: firm.siteId })));
  const list = (query) => ok(firm.admin.get(`/users?${query}`));
  expect((await list("query=ost+NINA")).items).toMatchObject([
    { name: "Nina Øst", sessionCount: 0 },
  ]);
  expect((await list("role=dock")).items).toMatchObject([{ name: "Dan Dock", sessionCount: 1 }]);
  const second = await list(`cursor=${(await list("limit=3")).next}`);
  expect(second).toMatchObject({ items: [{ name: "Dan Dock" }, { name: "Nina Øst" }], next: null });
});
