import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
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
