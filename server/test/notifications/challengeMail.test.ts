import { beforeEach, expect, it, vi } from 'vitest';
import type { Mailer } from '../../src/context';
import { mailNewChallenges } from '../../src/features/notifications/challengeMail';
import { fieldOf } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();
const send = vi.fn<Mailer['send']>();
const sendDue = () => mailNewChallenges(server.context);
const recipients = () => send.mock.calls.map(([{ to }]) => to);

beforeEach(() => {
  send.mockReset().mockResolvedValue();
  server.context.mailer = { send };
});

it('goes to the target once, with the deadline, and names nobody', async () => {
  const field = await fieldOf(server, 2, { profileOf: () => ({ showPublicName: true }) });
  await field.challenge(2, 1);
  await sendDue();
  server.clock.advance({ hours: 1 });
  await sendDue();
  expect(send).toHaveBeenCalledExactlyOnceWith({
    to: field.athlete(1).email,
    subject: 'You have been challenged on Erg Ladder',
    text: expect.stringContaining('Wed, 03 Mar 2027 09:00:00 GMT'),
  });
  expect(JSON.stringify(send.mock.calls)).not.toMatch(/Rower|Athlete-/);
});

it('goes once when several instances look at the same moment', async () => {
  const field = await fieldOf(server, 9);
  const targets = [1, 2, 3, 4, 5, 6, 7, 8];
  for (const seat of targets) await field.challenge(seat + 1, seat);
  await Promise.all([sendDue(), sendDue(), sendDue(), sendDue()]);
  expect(recipients().sort()).toEqual(targets.map((seat) => field.athlete(seat).email).sort());
});

it('is tried again at doubling intervals, and holds up no other', async () => {
  const field = await fieldOf(server, 3);
  const unreachable = field.athlete(1).email;
  const triedAfterMinutes: number[] = [];
  send.mockImplementation(async ({ to }) => {
    if (to === unreachable) throw new Error('451 Try again later');
  });
  await field.challenge(2, 1);
  await field.challenge(3, 2);
  for (let minutes = 0; minutes <= 90; minutes++) {
    await sendDue().catch(() => triedAfterMinutes.push(minutes));
    server.clock.advance({ minutes: 1 });
  }
  expect(triedAfterMinutes).toEqual([0, 5, 10, 20, 40, 80]);
  expect(recipients().filter((to) => to !== unreachable)).toEqual([field.athlete(2).email]);
});

it('is dropped once the challenge is answered or out of time', async () => {
  const field = await fieldOf(server, 3);
  await field.accepted(2, 1);
  await field.challenge(3, 2);
  server.clock.advance({ hours: 48 });
  await sendDue();
  expect(recipients()).toEqual([]);
});
