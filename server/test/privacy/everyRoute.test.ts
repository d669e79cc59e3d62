import { afterAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { updateProfile } from '../../src/features/profile/endpoints';
import { endpoint } from '../../src/http/endpoint';
import { startTestServer } from '../support/server';
import { accessRules } from './accessRules';
import { marksOf } from './marks';
import { walk } from './walk';
import { buildWorld, OWNER } from './world';

const WALK = { timeout: 600_000 };

async function serverWithWorld(showPublicName: boolean) {
  const server = await startTestServer();
  afterAll(server.close);
  return { server, world: await buildWorld(server, showPublicName) };
}

describe('with the public name off from the start', async () => {
  const { server, world } = await serverWithWorld(false);
  const rules = accessRules(false);

  it('every route shows every viewer exactly what its rule says', WALK, async () => {
    const { problems, met } = await walk(server, world, { rules });
    expect(problems).toEqual([]);
    expect([...met]).toEqual(expect.arrayContaining(Object.keys(marksOf(world))));
  });

  it('the walk fails on a route without a rule, on a leak, and on a leak into the log', async () => {
    const { problems } = await walk(server, world, {
      rules,
      only: /news|^GET \/api\/(gyms|ladders\/.*)$/,
      tamper(app) {
        const news = endpoint('GET', '/news', { summary: 'News', response: { 200: z.string() } });
        app.route({ ...news, handler: () => 'None' });
        app.addHook('onSend', async (request, _, body: string) => {
          if (request.url === '/api/gyms') return body.replace('Boathouse', 'Lost 87.3 kg.');
          request.log.info({ name: OWNER.displayName }, 'Read');
          const { alias, ptwAlias } = world.people.owner.profile;
          return body.replace(ptwAlias, alias);
        });
      },
    });
    server.logs.length = 0;
    expect(problems).toEqual(
      expect.arrayContaining([
        'GET /api/news has no access rule',
        'GET /api/gyms, as gymMate, leaks platformWeight',
        'GET /api/ladders/{id}/standings, as stranger, leaks alias@ptw',
        'GET /api/ladders/{id}/standings, as stranger, no longer shows ptwAlias@ptw',
        'The log holds name',
      ]),
    );
  });
});

describe('with a history made under the public name', async () => {
  const { server, world } = await serverWithWorld(true);

  it.each([true, false])('the rules hold once the switch is %s', WALK, async (showPublicName) => {
    await world.people.owner.call(updateProfile, { body: { showPublicName } });
    const { problems } = await walk(server, world, { rules: accessRules(showPublicName) });
    expect(problems).toEqual([]);
  });
});
