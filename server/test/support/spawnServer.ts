import { onTestFinished } from 'vitest';
import { runServer } from './command';

/** `erg-ladder serve` as its own process, which is killed when the test ends. */
export async function spawnServer(settings: NodeJS.ProcessEnv) {
  const server = await runServer('serve', settings);
  onTestFinished(async () => void (await server.stop('SIGKILL')));

  const send = (token: string, method: string, path: string, body?: unknown) =>
    fetch(`${server.url}${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
  return { ...server, send };
}
