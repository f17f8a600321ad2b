/** After this, inserting a package with the number FAIL-<SQLSTATE> raises that error. */
export async function installFailingInsertTrigger(db) {
  await db.rows(`
    CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
    AS $$ BEGIN RAISE EXCEPTION USING ERRCODE = right(NEW.tracking_no, 5); END $$`);
  await db.rows(`
    CREATE TRIGGER raise_error BEFORE INSERT ON packages
    FOR EACH ROW WHEN (NEW.tracking_no LIKE 'FAIL-%') EXECUTE FUNCTION raise_error()`);
}
