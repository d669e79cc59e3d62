import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const main = fileURLToPath(new URL('../../server/src/cli/main.ts', import.meta.url));
const command = ['--import', 'tsx', main];

/** Runs one of the operator's commands, and gives what it printed. */
export const operate = (args: string[], env: Record<string, string> = {}) =>
  execFileSync(process.execPath, [...command, ...args], { env, encoding: 'utf8' }).trim();

/** Runs `erg-ladder serve` or `demo` as its own process, on a free port unless `env` names one. */
export async function runServer(mode: 'serve' | 'demo', env: Record<string, string> = {}) {
  const { PATH, WEB_DIR } = process.env;
  const child = spawn(process.execPath, [...command, mode], {
    env: { PATH, WEB_DIR, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const [address] = /http:\/\/localhost:\d+/.exec(line) ?? [];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`erg-ladder ${mode} ended before it listened.`)));
  });
  async function stop() {
    child.kill('SIGTERM');
    await exited;
  }
  return { url, stop };
}
