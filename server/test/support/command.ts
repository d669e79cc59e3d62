import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const COMMAND_LIMIT_MS = 120_000;

/** Runs an `erg-ladder` command as its own process, on a free port unless its settings name one. */
export function commandAt(program: string, leadingArgs: string[] = [], cwd?: string) {
  function start(args: string[], settings: NodeJS.ProcessEnv, timeout?: number) {
    const { PATH, WEB_DIR } = process.env;
    const env = { PATH, WEB_DIR, PORT: '0', ...settings };
    const child = spawn(program, [...leadingArgs, ...args], { cwd, env, timeout });
    const exitCode = once(child, 'close').then(() => child.exitCode);
    return { child, stderr: text(child.stderr), exitCode };
  }

  return {
    async runCommand(args: string[], settings: NodeJS.ProcessEnv = {}) {
      const { child, stderr, exitCode } = start(args, settings, COMMAND_LIMIT_MS);
      const stdout = (await text(child.stdout)).trim();
      return { stdout, stderr: await stderr, exitCode: await exitCode };
    },

    /** Resolves once it listens. */
    async runServer(mode: 'serve' | 'demo', settings: NodeJS.ProcessEnv = {}) {
      const { child, stderr, exitCode } = start([mode], settings);
      const log: string[] = [];
      const url = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
          log.push(line);
          const [address] = /http:\/\/localhost:\d+/.exec(line) ?? [];
          if (address) resolve(address);
        });
        void stderr.then((complaint) => reject(new Error(`The server ended: ${complaint}`)));
      });
      function stop(signal: NodeJS.Signals = 'SIGTERM') {
        child.kill(signal);
        return exitCode;
      }
      return { url, log, stop };
    },
  };
}

const main = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

export const { runCommand, runServer } = commandAt(process.execPath, ['--import', 'tsx', main]);
