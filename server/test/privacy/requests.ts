import { randomUUID } from 'node:crypto';
import type { OpenAPIV3_1 } from 'openapi-types';
import { ROW_2000, uploadOf } from '../support/competitors';
import type { World } from './world';

const because = [{ reason: 'Checked.' }];

function bodiesOf(world: World): Record<string, unknown[]> {
  const { ladders, gym } = world;
  return {
    'POST /api/sign-out': [{}],
    'POST /api/me/profile': [{ displayName: 'New', birthYear: 1990, sexCategory: 'open' }],
    'PATCH /api/me/profile': [{ birthYear: 1991 }],
    'POST /api/challenges': world.ownerEntries,
    'POST /api/challenges/{id}/dispute': because,
    'PUT /api/results/{id}': [ladders.publicPtw, ladders.gymPtw].map(
      (ladder) => uploadOf(ladder, null, { elapsedSec: 90 }).body,
    ),
    'POST /api/review/results/{id}/void': because,
    'POST /api/review/disputes/{id}/ruling': [{ ruling: 'uphold', reason: 'Checked.' }],
    'POST /api/weigh-ins': [{ gymId: gym.id, weightKg: 70, dayCode: 'AB23', photoBase64: '' }],
    'POST /api/review/weigh-ins/{id}/reject': because,
    'POST /api/review/weigh-ins/{id}/revoke': because,
    'POST /api/gyms': [{ name: 'New gym' }],
    'POST /api/gyms/join': [gym.withCode.body],
    'POST /api/gyms/{id}/ladders': [{ ...ROW_2000, type: 'ptw' }],
    'PUT /api/gyms/{id}/members/{memberId}/role': [{ role: 'admin' }],
    'PUT /api/devices': [{ token: randomUUID(), platform: 'web' }],
    'POST /api/notifications/acknowledge': [{ ids: [randomUUID()] }],
  };
}

/** The world's ids by the word before them in a path, and one id that names nothing. */
function idsAfter(noun: string | undefined, world: World) {
  const idsOf = (things: { id: string }[]) => things.map(({ id }) => id);
  const known: Record<string, string[]> = {
    ladders: idsOf(Object.values(world.ladders)),
    challenges: world.challengeIds,
    disputes: world.challengeIds,
    results: idsOf(Object.values(world.pieces).flat()),
    'weigh-ins': idsOf([...world.platformWeighIns, ...world.gymWeighIns]),
    gyms: world.gymIds,
    members: world.memberIds,
    removals: world.memberIds,
  };
  const ids = known[noun ?? ''];
  if (!ids) throw new Error(`The walk has no ids for "${noun}".`);
  return [...ids, randomUUID()];
}

function combinations<Value>(choices: [name: string, values: Value[]][]) {
  return choices.reduce<Record<string, Value>[]>(
    (soFar, [name, values]) =>
      soFar.flatMap((chosen) => values.map((value) => ({ ...chosen, [name]: value }))),
    [{}],
  );
}

function queryChoices({ parameters = [] }: OpenAPIV3_1.OperationObject, world: World) {
  return parameters.flatMap((parameter): [string, (string | undefined)[]][] => {
    if (!('in' in parameter) || parameter.in !== 'query') return [];
    if (parameter.name === 'gymId') return [['gymId', [undefined, ...world.gymIds]]];
    const { name, schema, required } = parameter;
    const picksAList = schema && 'enum' in schema && (required || 'default' in schema);
    return picksAList ? [[name, schema.enum ?? []]] : [];
  });
}

const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] as const;

/** Each route of the document, with every mix of the world's ids that it takes. */
export function requestsFor(document: Pick<OpenAPIV3_1.Document, 'paths'>, world: World) {
  const bodies = bodiesOf(world);
  return Object.entries(document.paths ?? {}).flatMap(([path, operations]) =>
    METHODS.flatMap((method) => {
      const operation = operations?.[method.toLowerCase() as Lowercase<typeof method>];
      if (!operation) return [];
      const route = `${method} ${path}`;
      const paramChoices = Array.from(
        path.matchAll(/([\w-]+)\/\{(\w+)\}/g),
        ([, noun, name = '']): [string, string[]] => [name, idsAfter(noun, world)],
      );
      const inputs = combinations(paramChoices).flatMap((params) =>
        combinations(queryChoices(operation, world)).flatMap((query) =>
          (bodies[route] ?? [undefined]).map((body) => ({ params, query, body })),
        ),
      );
      return { route, method, url: path.replace(/\{(\w+)\}/g, ':$1'), inputs };
    }),
  );
}
