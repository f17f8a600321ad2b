import { countOf, MINUTE, Refusal } from "@handtrail/domain";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Database } from "../db/database";

/** So many of something for each key, counted in PostgreSQL so that all processes share it. */
export class Allowance {
  constructor(
    private readonly what: string,
    private readonly points: number,
    private readonly minutes: number,
  ) {}

  /** Takes one, or refuses with 429. */
  async spend(db: Database, key: string): Promise<void> {
    try {
      await this.limiter(db).consume(key);
    } catch (spent) {
      if (!(spent instanceof RateLimiterRes)) throw spent;
      const wait = countOf(Math.ceil(spent.msBeforeNext / MINUTE), "minute");
      throw new Refusal(429, "too_many", `Too many ${this.what}. Try again in ${wait}.`);
    }
  }

  async restore(db: Database, key: string): Promise<void> {
    await this.limiter(db).delete(key);
  }

  private limiter({ pool }: Database): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: this.what,
      points: this.points,
      duration: this.minutes * 60,
    });
  }
}
