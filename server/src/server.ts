import type { FastifyInstance } from 'fastify';
import getPort from 'get-port';
import { buildApp } from './app';
import type { Clock, Context } from './context';
import type { OpenDatabase } from './db/database';
import { mailNewChallenges } from './features/notifications/challengeMail';
import type { LogSink } from './http/logging';
import { repeat, runStartUpJobs, settleDeadlines, tidy } from './jobs';
import { mailerFor } from './mailer';
import { publicUrlOf, type Settings } from './settings';

const SETTLE_EVERY_MS = 5000;
const MAIL_EVERY_MS = 5000;
const TIDY_EVERY_MS = 10 * 60_000;

interface ServerParts {
  settings: Settings;
  /** Closed together with the server. */
  database: OpenDatabase;
  clock?: Clock;
  logSink?: LogSink;
  /** Runs after the start-up jobs and before listening, to add data, routes or hooks. */
  prepare?: (app: FastifyInstance, context: Context) => Promise<void> | void;
}

/** Builds the app, catches up on what fell due, listens, and keeps the periodic jobs running. */
export async function startServer(parts: ServerParts) {
  const { database, clock = { now: () => new Date() }, logSink = process.stdout } = parts;
  const { host } = parts.settings;
  // Sign-in needs the server's address before it listens, so port 0 is settled here.
  const port = parts.settings.port || (await getPort({ host }));
  const settings = { ...parts.settings, port };
  const url = publicUrlOf(settings);
  const context: Context = { db: database.db, clock, mailer: mailerFor(settings), publicUrl: url };

  const app = await buildApp(context, { ...settings, logSink });
  await runStartUpJobs(context);
  await parts.prepare?.(app, context);
  await app.listen({ host, port });
  const stopJobs = [
    repeat(SETTLE_EVERY_MS, () => settleDeadlines(context), app.log),
    repeat(MAIL_EVERY_MS, () => mailNewChallenges(context), app.log),
    repeat(TIDY_EVERY_MS, () => tidy(context).then(database.maintain), app.log),
  ];

  /** Lets running requests and jobs finish first. */
  async function close() {
    await Promise.all([app.close(), ...stopJobs.map((stop) => stop())]);
    await database.close();
  }
  return { url, port, context, close };
}

export function closeOnSignal(server: { close(): Promise<void> }) {
  let closing: Promise<void> | undefined;
  // A terminal and npm each pass on one Ctrl-C, so a second signal must not cut the first short.
  const close = () => void (closing ??= server.close());
  process.on('SIGINT', close).on('SIGTERM', close);
}
