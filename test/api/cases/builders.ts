/** A request on one record, given the record or a promise of it. */
export async function buildRecordRequest(record, body?) {
  return { id: (await record).id, body };
}

/** The same, with the record's current version in the body. */
export async function buildVersionedRequest(record, fields) {
  const { id, version } = await record;
  return { id, body: { version, ...fields } };
}
