import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { fieldOf } from '../support/competitors';
import { startTestServer } from '../support/server';
import { spawnServer } from '../support/spawnServer';
import { lastingStorage } from '../support/storage';

const PASSWORD = 'p@ss/word';

async function startMailServer(unknownAddress: string) {
  const received: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, answer) =>
      answer(null, { user: password === PASSWORD ? username : undefined }),
    onRcptTo: ({ address }, _session, answer) =>
      answer(address === unknownAddress ? new Error(`No such user ${address}`) : null),
    onData: (stream, _session, answer) =>
      void text(stream).then((mail) => {
        received.push(mail);
        answer();
      }),
  });
  const port = await getPort({ host: '127.0.0.1' });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  return { received, url: `smtp://club:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}` };
}

it('mails challenges from before a restart over SMTP, and logs a refusal without the address', async () => {
  const { environment, open } = await lastingStorage();
  const setup = await startTestServer({ database: await open() });
  setup.clock.set(new Date());
  const field = await fieldOf(setup, 3);
  await field.challenge(2, 1);
  await field.challenge(3, 2);
  await setup.close();

  const [known, unknown] = [field.athlete(1).email, field.athlete(2).email];
  const { received, url } = await startMailServer(unknown);
  const { log } = await spawnServer({
    ...environment,
    SMTP_URL: url,
    MAIL_FROM: 'cox@example.com',
  });
  await vi.waitFor(() => {
    expect(received).toEqual([expect.stringContaining(`To: ${known}`)]);
    expect(log.join()).toContain('EENVELOPE');
  }, 60_000);
  expect(received[0]).toContain('From: cox@example.com');
  expect(log.join()).not.toContain(unknown);
}, 180_000);
