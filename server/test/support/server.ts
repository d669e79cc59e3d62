import { randomUUID } from 'node:crypto';
import { add, type Duration } from 'date-fns';
import { buildApp } from '../../src/app';
import { createAccountWithToken } from '../../src/auth/accounts';
import type { Context, Mailer } from '../../src/context';
import { runStartUpJobs, runSweeps } from '../../src/jobs';
import { publicUrlOf, readSettings } from '../../src/settings';
import { clientFor } from './client';
import { openTestDatabase, type TestDatabase } from './database';

/** Stands still until it is moved. */
function movableClock(start: Date) {
  let now = start;
  return {
    now: () => now,
    set: (moment: Date) => void (now = moment),
    advance: (duration: Duration) => void (now = add(now, duration)),
  };
}

interface Options {
  hasMail?: boolean;
  environment?: NodeJS.ProcessEnv;
  /** Closed together with the server. */
  database?: TestDatabase;
}

/** The real app on an empty database. Start one for each file, and close it in `afterAll`. */
export async function startTestServer({
  hasMail = true,
  environment = {},
  ...given
}: Options = {}) {
  const database = given.database ?? (await openTestDatabase());
  const { db } = database;
  const clock = movableClock(new Date('2027-03-01T09:00:00Z'));
  const logs: string[] = [];
  const mails: Parameters<Mailer['send']>[0][] = [];
  const mailer: Mailer = { send: async (mail) => void mails.push(mail) };
  const settings = readSettings(environment);
  const publicUrl = publicUrlOf(settings);
  const context: Context = { db, clock, mailer: hasMail ? mailer : null, publicUrl };

  const app = await buildApp(context, {
    ...settings,
    logSink: { write: (line) => logs.push(line) },
  });
  await runStartUpJobs(context);

  /** A signed-in account that has no profile yet. */
  async function signUp(email = `${randomUUID()}@example.com`) {
    const token = randomUUID();
    const authSubject = await createAccountWithToken(db, { email, token });
    return { ...clientFor(app, token), token, authSubject, email };
  }

  return {
    app,
    db,
    databaseUrl: database.url ?? null,
    context,
    clock,
    logs,
    mails,
    signUp,
    signedOut: clientFor(app, null),
    sweep: () => runSweeps(context),
    close: () => app.close().then(database.close),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['signUp']>>;
