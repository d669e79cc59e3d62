#!/usr/bin/env node
import { resolve } from 'node:path';
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { demoCommand } from './demo';
import { describeFailure } from './describeFailure';
import { replayCommand } from './replay';
import type { TaskName } from './tasks';

// Each command loads what it needs when it runs, so that --help and replay start at once.
const task = (name: TaskName) => async (argument: string) =>
  console.log(await (await import('./operate')).runTask(name, argument));

const SETTINGS_HELP = `
Settings, as environment variables:
  PORT          port to listen on (3000)
  HOST          address to listen on (127.0.0.1)
  PUBLIC_URL    address that people open (http://localhost:PORT)
  DATA_DIR      folder of the embedded database (./data)
  DATABASE_URL  PostgreSQL, instead of the embedded database
  TRUST_PROXY   addresses of your reverse proxies, comma-separated
  SMTP_URL      your mail server, for reset links and challenges
  MAIL_FROM     sender of that mail
  WEB_DIR       another build of the browser app`;

const program = new Command('erg-ladder')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve', { isDefault: true })
  .description('Serve the API and the browser app (the default)')
  .addHelpText('after', SETTINGS_HELP)
  .configureOutput({
    outputError: (text, write) => write(`${text}Run erg-ladder --help for the commands.\n`),
  })
  .action(async () => (await import('./serve')).serve());

program.addCommand(demoCommand).addCommand(replayCommand);

program
  .command('grant-reviewer')
  .description('Make an athlete a platform reviewer')
  .argument('<email>', "the account's email")
  .action(task('grant-reviewer'));

program
  .command('reset-link')
  .description('Print a link with which someone can choose a new password')
  .argument('<email>', "the account's email")
  .action(task('reset-link'));

program
  .command('backup')
  .description('Write the whole database to a new file, also while the server runs')
  .argument('<file>', 'such as ladder.jsonl.gz', (file) => resolve(file))
  .action(task('backup'));

program
  .command('restore')
  .description('Fill a new, empty database from a backup')
  .argument('<file>', 'written by the backup command')
  .action(async (file: string) => console.log(await (await import('./operate')).restore(file)));

await program.parseAsync().catch((error: unknown) => {
  console.error(describeFailure(error));
  // A failed start can leave the database open, which would keep the process alive.
  process.exit(1);
});
