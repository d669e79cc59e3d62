import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const main = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

function start(args: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', main, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...environment },
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exitCode;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { stdout: child.stdout, stderr: text(child.stderr), exitCode, stop };
}

/** Runs `erg-ladder` to its end. */
export async function runCommand(args: string[], environment: NodeJS.ProcessEnv) {
  const { stdout, stderr, exitCode } = start(args, environment);
  return { stdout: (await text(stdout)).trim(), stderr: await stderr, exitCode: await exitCode };
}

/** `erg-ladder serve` as its own process, once it listens. It is killed when the test ends. */
export async function spawnServer(environment: NodeJS.ProcessEnv) {
  const { stdout, stderr, stop } = start([], environment);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(stdout).on('line', (line) => {
      const [, address] = /running at (\S+)/.exec(line) ?? [];
      if (address) resolve(address);
    });
    void stderr.then((complaint) => reject(new Error(`The server ended: ${complaint}`)));
  });

  const send = (token: string, method: string, path: string, body?: unknown) =>
    fetch(`${url}${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
  return { url, stop, send };
}
