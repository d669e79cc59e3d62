import { randomInt } from 'node:crypto';
import { aliasOf } from '@erg/core/people/alias';
import type { Database } from '../../db/database';
import { aliases } from '../../db/schema/users';

const FEWEST_DIGITS = 4;
const TRIES_PER_LENGTH = 3;

async function claimAlias(tx: Database, userId: string) {
  for (let tries = 0; ; tries++) {
    const digits = FEWEST_DIGITS + Math.floor(tries / TRIES_PER_LENGTH);
    const alias = aliasOf(randomInt(10 ** (digits - 1), 10 ** digits));
    const claimed = await tx
      .insert(aliases)
      .values({ alias, userId })
      .onConflictDoNothing()
      .returning();
    if (claimed.length > 0) return alias;
  }
}

/** Earlier aliases stay claimed, so that nobody else inherits what was known of them. */
export const claimAliases = async (tx: Database, userId: string) => ({
  alias: await claimAlias(tx, userId),
  ptwAlias: await claimAlias(tx, userId),
});
