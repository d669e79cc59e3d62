import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { batches } from '../db/batching';
import type { Database } from '../db/database';
import { oauthAccessTokens as tokens } from '../db/schema/oauth';
import { users } from '../db/schema/users';
import { spendTry } from '../http/rateLimit';
import { accountOf, viewerOf, type Account } from '../http/viewer';
import { hashToken } from './accounts';

const READS = ['GET', 'HEAD'];

export function bearerHashOf(request: Pick<FastifyRequest, 'headers'>) {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return token ? hashToken(token) : null;
}

/** Never cached, so a sign-out or a deletion holds from the next request on every instance. */
function accountFinder(db: Database) {
  const query = db
    .select({ hash: tokens.token, authSubject: tokens.userId, userId: users.id, role: users.role })
    .from(tokens)
    .leftJoin(users, eq(users.authSubject, tokens.userId))
    .where(
      and(
        sql`${tokens.token} = any(string_to_array((select ${sql.placeholder('hashes')}::text), ' '))`,
        gt(tokens.expiresAt, sql`now()`),
        isNull(tokens.revoked),
      ),
    )
    .prepare('account_by_token');
  const shared = batches<Awaited<ReturnType<typeof query.execute>>>();

  return async (hash: string): Promise<Account | null> => {
    const accounts = await shared('all', hash, (all) => query.execute({ hashes: all.join(' ') }));
    const found = accounts.find((account) => account.hash === hash);
    if (!found) return null;
    const { authSubject, userId, role } = found;
    return { authSubject, viewer: userId ? { userId, isReviewer: role === 'reviewer' } : null };
  };
}

/** Makes every route say who may call it, and refuses the rest before reading their body. */
export function enforceAccess(app: FastifyInstance, db: Database) {
  const findAccount = accountFinder(db);
  app.decorateRequest('account', null);

  app.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} needs config.access.`);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    const hash = bearerHashOf(request);
    request.account = hash ? await findAccount(hash) : null;
    const { authSubject } = accountOf(request);
    if (access === 'athlete') viewerOf(request);
    if (!READS.includes(request.method)) await spendTry(db, 'writesByAccount', authSubject);
  });
}
