import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { z } from 'zod';
import { hashToken } from '../auth/accounts';
import { describeFailure } from './describeFailure';
import { TASKS, type TaskContext, type TaskName } from './tasks';

// Only one process can open the embedded database, so a running server does the operator's tasks
// itself. It takes them on a loopback port, from whoever can read a key in the data directory.

const channelFileIn = (dataDir: string) => join(dataDir, 'operator.json');
const channelSchema = z.object({ url: z.url(), key: z.string() });

/** Returns what closes the channel. */
export async function acceptTasks(dataDir: string, context: TaskContext) {
  const key = randomUUID();
  const app = Fastify();
  app.setErrorHandler((error, _request, reply) => reply.code(400).send(describeFailure(error)));
  app.addHook('onRequest', ({ headers }, _reply, next) => {
    const hasKey = hashToken(headers.authorization ?? '') === hashToken(key);
    next(hasKey ? undefined : new Error("That is not this server's operator key."));
  });
  for (const [name, task] of Object.entries(TASKS)) {
    app.post(`/${name}`, (request) => task(context, z.string().parse(request.body)));
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  await writeFile(channelFileIn(dataDir), JSON.stringify({ url, key }), { mode: 0o600 });
  return () => rm(channelFileIn(dataDir), { force: true }).then(() => app.close());
}

async function post(dataDir: string, name: TaskName, argument: string) {
  const { url, key } = channelSchema.parse(
    JSON.parse(await readFile(channelFileIn(dataDir), 'utf8')),
  );
  return fetch(`${url}/${name}`, {
    method: 'POST',
    headers: { authorization: key },
    body: argument,
  });
}

export async function sendTask(dataDir: string, name: TaskName, argument: string) {
  const response = await post(dataDir, name, argument).catch((cause: unknown) => {
    throw new Error(
      `The process that is using ${dataDir} does not answer. Wait until it has started, and run this as its user on its machine.`,
      { cause },
    );
  });
  const answer = await response.text();
  if (!response.ok) throw new Error(answer);
  return answer;
}
