import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import type { Mailer } from '../../src/context';
import { deviceTokens } from '../../src/db/schema/notifications';
import { leaveGym } from '../../src/features/gyms/endpoints';
import {
  acknowledgeNotifications,
  listNotifications,
  registerDevice,
} from '../../src/features/notifications/endpoints';
import { deleteAccount, updateProfile } from '../../src/features/profile/endpoints';
import { byId, fieldOf, newCompetitor, type Competitor } from '../support/competitors';
import { serverWithFreshLadders } from '../support/freshLadders';

const server = await serverWithFreshLadders();
const noticesOf = async (who: Competitor) => (await who.call(listNotifications)).notifications;

describe('the inbox', () => {
  it('keeps notices, oldest first, until their own athlete acknowledges them', async () => {
    const field = await fieldOf(server, 2);
    const target = field.athlete(1);
    const made = await field.challenge(2, 1);
    expect((await target.call(listNotifications)).waitingOnMe).toBe(1);
    server.clock.advance({ hours: 48 });
    const inbox = await target.call(listNotifications);
    expect(inbox).toMatchObject({
      waitingOnMe: 0,
      notifications: [
        { kind: 'challengeReceived', challenge: { id: made.id, ladder: { id: field.ladder.id } } },
        { kind: 'challengeExpired' },
      ],
    });

    const body = { ids: inbox.notifications.slice(0, 1).map(({ id }) => id) };
    await field.athlete(2).call(acknowledgeNotifications, { body });
    expect(await noticesOf(target)).toHaveLength(2);
    await target.call(acknowledgeNotifications, { body });
    expect(await noticesOf(target)).toMatchObject([{ kind: 'challengeExpired' }]);
    server.clock.advance({ days: 31 });
    await server.sweep();
    expect(await noticesOf(target)).toEqual([]);
  });

  it('names the opponent as they are known when it is read', async () => {
    const field = await fieldOf(server, 2, {
      type: 'ptw',
      profileOf: () => ({ showPublicName: true }),
    });
    const challenger = field.athlete(2);
    const nameSeen = async () => (await noticesOf(field.athlete(1)))[0]?.challenge?.opponentName;
    await field.challenge(2, 1);
    expect(await nameSeen()).toBe('Rower 2');
    await challenger.call(updateProfile, { body: { showPublicName: false } });
    expect(await nameSeen()).toBe(challenger.profile.ptwAlias);
    await challenger.call(deleteAccount);
    expect(await nameSeen()).toBe('Deleted athlete');
  });

  it("drops a gym's notices for someone who has left it", async () => {
    const field = await fieldOf(server, 3, { inGym: true });
    await field.accepted(3, 2);
    await field.athlete(2).call(leaveGym, byId({ id: field.gymId }));
    expect(await noticesOf(field.athlete(2))).toEqual([]);
    expect((await noticesOf(field.athlete(3)))[0]?.challenge?.opponentName).toBe('Former member');
  });
});

it('gives a device to whoever registered it last', async () => {
  const body = { token: randomUUID(), platform: 'ios' } as const;
  const [first, second] = await Promise.all([newCompetitor(server), newCompetitor(server)]);
  await first.call(registerDevice, { body });
  await second.call(registerDevice, { body });
  expect(await server.db.select().from(deviceTokens)).toEqual([
    { ...body, userId: second.profile.id },
  ]);
});

describe('the mail about a challenge', () => {
  function useMailer(send: Mailer['send']) {
    const { mailer } = server.context;
    server.context.mailer = { send };
    onTestFinished(() => void (server.context.mailer = mailer));
  }
  const patiently = { timeout: 30_000 };

  it('goes to the target with the deadline, names nobody, and is not waited for', async () => {
    const send = vi.fn<Mailer['send']>(() => new Promise(() => {}));
    useMailer(send);
    const field = await fieldOf(server, 2, { profileOf: () => ({ showPublicName: true }) });
    await field.challenge(2, 1);
    await vi.waitFor(() => expect(send).toHaveBeenCalledOnce(), patiently);
    expect(send).toHaveBeenCalledWith({
      to: field.athlete(1).email,
      subject: 'You have been challenged on Erg Ladder',
      text: expect.stringContaining('Wed, 03 Mar 2027 09:00:00 GMT'),
    });
    expect(JSON.stringify(send.mock.calls)).not.toMatch(/Rower|Athlete-/);
  });

  it('may fail without failing the challenge or logging the address', async () => {
    useMailer(({ to }) => Promise.reject(new Error(`550 No such user ${to}`)));
    const field = await fieldOf(server, 2);
    expect((await field.challenge(2, 1)).state).toBe('pending');
    await vi.waitFor(() => expect(server.logs.join()).toContain('could not be sent'), patiently);
    expect(server.logs.join()).not.toContain(field.athlete(1).email);
  });
});
