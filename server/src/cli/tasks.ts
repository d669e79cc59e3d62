import { authSubjectOf } from '../auth/accounts';
import { emailSchema } from '../auth/credentials';
import { createResetLink } from '../auth/resetLinks';
import type { Context } from '../context';
import { writeBackup } from '../db/backup/write';
import type { Database } from '../db/database';
import { grantReviewer } from '../features/profile/reviewerRole';

export type TaskContext = Pick<Context, 'db' | 'publicUrl'>;

async function accountWith(db: Database, typedEmail: string) {
  const email = emailSchema.safeParse(typedEmail).data;
  const authSubject = email && (await authSubjectOf(db, email));
  if (!authSubject) throw new Error(`No account has the email ${typedEmail}.`);
  return authSubject;
}

/** What an operator can do to a live database. Each task answers with the line to print. */
export const TASKS = {
  async 'grant-reviewer'({ db }: TaskContext, email: string) {
    if (await grantReviewer(db, await accountWith(db, email))) return `${email} is now a reviewer.`;
    throw new Error(`${email} has to finish Profile setup in the app first.`);
  },
  async 'reset-link'(context: TaskContext, email: string) {
    return createResetLink(context, await accountWith(context.db, email));
  },
  async backup({ db }: TaskContext, file: string) {
    await writeBackup(db, file);
    return `Wrote ${file}`;
  },
};

export type TaskName = keyof typeof TASKS;
