import type { Logger } from "pino";
import { type Database, openDatabase } from "./db/database";
import { createLog } from "./log";
import { diskStore, type MediaStore } from "./media/mediaStore";
import { type Mailer, smtpMailer } from "./messaging/mailer";
import { gatewayTexter, type Texter } from "./messaging/texter";
import { type CodeGenerator, Keyring, randomSixDigits } from "./secrets";
import type { Settings } from "./settings";

/** All that the server uses of the world outside it. */
export interface Context {
  settings: Settings;
  db: Database;
  keys: Keyring;
  log: Logger;
  clock: () => Date;
  sixDigits: CodeGenerator;
  media: MediaStore;
  mailer: Mailer;
  /** Null where the operator names no gateway. */
  texter: Texter | null;
}

export function realContext(settings: Settings): Context {
  return {
    settings,
    db: openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    keys: new Keyring(settings.SECRET_KEY),
    log: createLog(settings.LOG_LEVEL),
    clock: () => new Date(),
    sixDigits: randomSixDigits,
    media: diskStore(settings.MEDIA_DIR),
    mailer: smtpMailer(settings),
    texter: gatewayTexter(settings),
  };
}
