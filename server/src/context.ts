import type { Database } from './db/database';

export interface Clock {
  now(): Date;
}

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

/** What every feature is given. Domain time always comes from `clock`, never from the database. */
export interface Context {
  db: Database;
  clock: Clock;
  /** Null unless the operator has set SMTP_URL. */
  mailer: Mailer | null;
  publicUrl: string;
}
