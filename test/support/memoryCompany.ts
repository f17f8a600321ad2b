import { randomUUID } from "node:crypto";
import {
  admitAction,
  clearanceUnder,
  decide,
  decideBatch,
  eventOf,
  found,
  imageIdIn,
  imageUrl,
  Ledger,
  parseInput,
  postRecords,
  realId,
  Refusal,
  requireAdmin,
  requireDeactivated,
  requireModule,
  seesDirectory,
  syncRequestSchema,
  workModules,
} from "@handtrail/domain";

const FEEDS = ["packages", "orders", "masters", "employees", "locations"];

/** The records and rules behind `memoryBackend`. It decides with the server's own functions. */
export function memoryCompany({ modules = ["internal_ops", "click_collect", "crossdock"] } = {}) {
  const [companyId, siteId] = [randomUUID(), randomUUID()];
  const ledger = new Ledger();
  const history = [modules];
  const [users, sessions, files, openConflicts] = [new Map(), new Map(), new Map(), new Map()];
  const [events, changeLog] = [[], []];
  ledger.sites.put({ id: siteId, companyId, name: "Main site", country: "GB", address: null });

  function add(table, fields) {
    const row = { id: randomUUID(), archived: false, ...fields };
    ledger[table].put(row);
    changeLog.push(row.id);
    return row;
  }

  function commit(writes) {
    postRecords(writes, ledger);
    for (const table of [writes.packages, writes.orders, writes.masters])
      changeLog.push(...table.own().map(({ id }) => id));
    for (const event of writes.events.map((entry) => eventOf(entry))) {
      events.push(event);
      if (!event.applied) openConflicts.set(event.actionId, event);
    }
  }

  function signIn({ id }) {
    const token = randomUUID();
    sessions.set(token, id);
    return token;
  }

  function hire(role, fields = {}) {
    const id = randomUUID();
    const login = { email: `${role}@example.com`, phone: null, active: true };
    users.set(id, { id, companyId, siteId, role, name: `New ${role}`, ...login, ...fields });
    return { ...users.get(id), token: signIn({ id }) };
  }

  function actorFor(user, { sentAt, onBehalfOf }) {
    if (onBehalfOf) requireAdmin(user);
    const author = found(users.get(onBehalfOf ?? user.id), "user");
    if (onBehalfOf) requireDeactivated(author);
    return {
      companyId,
      userId: author.id,
      userName: author.name,
      role: author.role,
      handedInBy: onBehalfOf && user,
      subscribed: history.at(-1),
      subscribedAt: (revision) => history[revision - 1] ?? [],
      now: new Date().toISOString(),
      phoneNow: sentAt,
    };
  }

  function changesFor(user, clearance, cursor) {
    const mine = workModules(clearance);
    const scope = `${[user.siteId, user.role, ...mine]}@`;
    const reset = !cursor?.startsWith(scope);
    const changed = [...new Set(changeLog.slice(reset ? 0 : Number(cursor.slice(scope.length))))];
    const isHere = (row) => [row.siteId, row.destinationSiteId].includes(user.siteId);
    const holds = {
      packages: (row) => isHere(row) && mine.includes(row.module),
      orders: (row) => isHere(row) && mine.includes("click_collect"),
      masters: (row) => isHere(row) && mine.includes("crossdock"),
      employees: () => seesDirectory(clearance),
      locations: () => true,
    };
    const rows = (table) => changed.flatMap((id) => ledger[table].get(id) ?? []);
    const left = reset ? [] : rows("packages").filter((row) => !holds.packages(row));
    return {
      ...Object.fromEntries(FEEDS.map((table) => [table, rows(table).filter(holds[table])])),
      removed: left.map(({ id }) => id),
      reset,
      more: false,
      cursor: scope + changeLog.length,
      asOf: new Date().toISOString(),
    };
  }

  async function upload(user, packageId, id, file, fields) {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const actor = actorFor(user, fields);
    const { kind, at = actor.now, revision = history.length } = fields;
    const parcel = found(ledger.packages.get(realId(ledger, packageId)), "package");
    requireModule(clearanceUnder(actor, revision), parcel.module);
    ledger.images.put({ id, kind, packageId: parcel.id });
    if (kind === "photo") {
      const where = { recordId: parcel.id, siteId: fields.siteId ?? user.siteId };
      const payload = { photoUrl: imageUrl(id) };
      const photo = { id, type: "package.photo", ...where, at, revision, payload };
      const { outcome, writes } = decide(photo, ledger, actor);
      if (outcome.problem) throw Refusal.of(outcome.problem);
      commit(writes);
    }
    files.set(id, bytes);
    return { url: imageUrl(id), record: ledger.packages.get(parcel.id) };
  }

  /** The calls, as the holder of a token gets them. */
  function serve(token) {
    const user = users.get(sessions.get(token));
    if (!user?.active) throw new Refusal(401, "signed_out", "Sign in to continue.");
    const clearance = { role: user.role, subscribed: history.at(-1) };
    return {
      me: () => ({
        user,
        company: {
          id: companyId,
          name: "Acme Ltd",
          timezone: "Europe/London",
          modules: history.at(-1),
          revision: history.length,
          gs1Prefix: null,
          recipientMails: [],
          retentionDays: null,
        },
        modules: workModules(clearance),
        sites: ledger.sites.own(),
      }),
      sync(sent) {
        const request = parseInput(syncRequestSchema, sent);
        const actor = actorFor(user, request);
        for (const id of request.settled ?? [])
          if (user.role === "admin" || openConflicts.get(id)?.userId === user.id)
            openConflicts.delete(id);
        const { reply, writes } = decideBatch(request.actions.map(admitAction), ledger, actor);
        commit(writes);
        return reply;
      },
      changes: (cursor) => changesFor(user, clearance, cursor),
      upload: (...args) => upload(user, ...args),
      parcel(id) {
        const parcel = found(ledger.packages.get(realId(ledger, id)), "package");
        requireModule(clearance, parcel.module);
        const own = events.filter(({ packageId }) => packageId === parcel.id);
        const photos = own.flatMap(({ photoUrl: url, packageId }) =>
          url ? { id: imageIdIn(url), packageId, url, uploaded: true } : [],
        );
        return { ...parcel, events: own, photos };
      },
      /** By number alone. */
      searchParcels: ({ query = "", status }) => ({
        items: ledger.packages
          .own()
          .filter((parcel) => workModules(clearance).includes(parcel.module))
          .filter((parcel) => parcel.trackingNo.includes(query.toUpperCase()))
          .filter((parcel) => !status || parcel.status === status),
        next: null,
      }),
      "POST /auth/signout": () => void sessions.delete(token),
      "GET /conflicts"() {
        requireAdmin(user);
        const items = [...openConflicts].reverse().map(([id, event]) => {
          const record = ledger.packages.get(event.packageId);
          return { id, createdAt: event.recordedAt, event, package: record };
        });
        return { items, next: null };
      },
    };
  }

  return {
    serve,
    bytesAt: (url) => found(files.get(imageIdIn(url)), "image"),
    id: companyId,
    siteId,
    ledger,
    events,
    admin: hire("admin", { name: "Ada Admin" }),
    clerk: hire("clerk", { name: "Cleo Clerk" }),
    associate: hire("associate", { name: "Asha Associate" }),
    dock: hire("dock", { name: "Dan Dock" }),
    hire,
    /** Gives a new token. */
    signIn,
    endSessions: () => sessions.clear(),
    setActive: ({ id }, active) => void (users.get(id).active = active),
    setModules: (now) => void history.push(now),
    /** With the `id` of an employee, this replaces them. */
    addEmployee: (name, fields = {}) =>
      add("employees", {
        companyId,
        name,
        department: "Finance",
        desk: "2.14",
        email: null,
        staffNo: null,
        active: true,
        ...fields,
      }),
    addBin: (bin, fields = {}) =>
      add("locations", {
        siteId,
        zone: "A",
        shelf: "1",
        bin,
        size: "M",
        chilled: false,
        ...fields,
      }),
  };
}
