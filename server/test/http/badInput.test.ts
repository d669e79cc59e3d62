import { randomUUID } from 'node:crypto';
import { escape } from 'node:querystring';
import { gzipSync } from 'node:zlib';
import type { InjectOptions } from 'fastify';
import { afterAll, expect, it } from 'vitest';
import { rateCounts } from '../../src/db/schema/instance';
import { drawScalePhoto } from '../../src/demo/scalePhoto';
import { createGymLadder, readRoster } from '../../src/features/gyms/endpoints';
import { raiseDispute } from '../../src/features/disputes/endpoints';
import { issueDayCode } from '../../src/features/weighIns/endpoints';
import { approveWeight, byId, fieldOf, ROW_2000, uploadOf } from '../support/competitors';
import {
  BAD_VALUES,
  exampleOf,
  spoiled,
  type ApiDocument,
  type Operation,
} from '../support/examples';
import { startTestServer } from '../support/server';
import { authorizeQuery, PASSWORD, signInFlow } from '../support/signInFlow';

const server = await startTestServer();
afterAll(server.close);
const document = (await server.app.inject('/openapi.json')).json<ApiDocument>();
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ method, path, operation })),
);

/** A gym's owner, with real things to name, so that a request gets past "not found". */
async function callerOf(path: string) {
  const field = await fieldOf(server, 5, { inGym: true });
  const caller = field.athlete(1);
  const own = await field.duel(2, 1, [110, 100]);
  const judged = await field.duel(5, 4);
  await field.athlete(4).call(raiseDispute, { ...byId(judged), body: { reason: 'Too fast' } });
  const weighIn = await approveWeight(server, field.athlete(3), 80, field.gymId);
  const { members } = await caller.call(readRoster, byId({ id: field.gymId }));
  const { code } = await caller.call(issueDayCode);
  const ids = {
    '/api/review/disputes': judged.id,
    '/api/review/results': judged.challengerPiece.id,
    '/api/review/weigh-ins': weighIn.id,
    '/api/challenges': own.id,
    '/api/gyms': field.gymId,
    '/api/ladders': field.ladder.id,
  };
  const known: Record<string, unknown> = {
    ...uploadOf(field.ladder, null).body,
    ...field.against(3).body,
    ...(path === createGymLadder.url.replace(':id', '{id}') && ROW_2000),
    id: Object.entries(ids).find(([prefix]) => path.startsWith(prefix))?.[1],
    memberId: members.at(-1)?.memberId,
    gymId: path.startsWith('/api/review') ? field.gymId : null,
    birthYear: 1990,
    code: 'ABC234',
    dayCode: code,
    weightKg: 80,
    photoBase64: await drawScalePhoto(80, code),
  };
  return { token: caller.token, known };
}

const asText = (value: unknown) =>
  escape(Buffer.from(typeof value === 'string' ? value : String(JSON.stringify(value))).toString());

const BROKEN_BODIES: [string, Buffer | string, Record<string, string>][] = [
  ['no JSON', '{"a":', {}],
  ['not UTF-8', Buffer.from([0x22, 0xff, 0xfe, 0x22]), {}],
  ['deeply nested', `${'['.repeat(8000)}${']'.repeat(8000)}`, {}],
  ['a prototype', '{"__proto__":{"a":1}}', {}],
  ['plain text', 'hello', { 'content-type': 'text/plain' }],
  ['a form', 'a=1', { 'content-type': 'application/x-www-form-urlencoded' }],
  ['a broken type', '{}', { 'content-type': ';;' }],
  ['not gzip', '{}', { 'content-encoding': 'gzip' }],
  ['cut gzip', gzipSync('{"a":1}').subarray(0, 15), { 'content-encoding': 'gzip' }],
  ['an unknown encoding', '{}', { 'content-encoding': 'rot13' }],
];

/** The operation's example, and then that example spoiled in every place. */
function* requestsFor(path: string, operation: Operation, known: Record<string, unknown>) {
  const { parameters = [], requestBody } = operation;
  const schema = requestBody?.content['application/json'].schema;
  const body = schema && exampleOf(schema, document, known);

  function request(payload: unknown, changes: Record<string, unknown> = {}) {
    let url = `${path}?`;
    for (const { name, required, schema: shape, in: place } of parameters) {
      // A new id each time, or an upload would only repeat its first answer.
      const usual =
        known[name] ?? (name === 'id' ? randomUUID() : exampleOf(shape, document, known));
      const text = asText(name in changes ? changes[name] : usual);
      if (place === 'path') url = url.replace(`{${name}}`, text);
      else if (required || known[name] || name in changes) url += `${name}=${text}&`;
    }
    const json = JSON.stringify(payload);
    return { url, payload: json, headers: json ? { 'content-type': 'application/json' } : {} };
  }

  for (const { name } of parameters) {
    for (const bad of BAD_VALUES)
      yield { label: `${name} = ${asText(bad).slice(0, 40)}`, ...request(body, { [name]: bad }) };
  }
  for (const [label, payload, headers] of BROKEN_BODIES) {
    yield {
      ...request(body),
      label,
      payload,
      headers: { 'content-type': 'application/json', ...headers },
    };
  }
  if (schema) for (const [label, bad] of spoiled(body)) yield { label, ...request(bad) };
  yield { label: 'example', ...request(body) };
}

it('finds the whole API in the document', () => expect(operations.length).toBeGreaterThan(45));

it.each(operations)(
  '$method $path answers bad input with a reason',
  async ({ method, path, operation }) => {
    const { token, known } = await callerOf(path);
    const faults: string[] = [];
    for (const { label, headers, ...request } of requestsFor(path, operation, known)) {
      const response = await server.app.inject({
        ...request,
        method: method as InjectOptions['method'],
        headers: { ...headers, authorization: `Bearer ${token}` },
      });
      const { statusCode: status } = response;
      if (status === 429) await server.db.delete(rateCounts);
      // An example that is itself refused as invalid would have tested nothing behind the schema.
      const isFault = status >= 500 || (label === 'example' && status === 400);
      if (isFault || (status !== 200 && !response.json().reason))
        faults.push(`${label}: ${response.body}`);
    }
    expect(faults).toEqual([]);
  },
  180_000,
);

it.each<readonly [string, Record<string, string>]>([
  [`/account/sign-in?${authorizeQuery()}`, { email: 'a@example.com', password: PASSWORD }],
  [`/account/sign-up?${authorizeQuery()}`, { email: 'b@example.com', password: 'short' }],
  [`/account/forgot?${authorizeQuery()}`, { email: 'c@example.com' }],
  ['/account/reset?token=%00', { password: PASSWORD }],
  ...['authorization_code', 'refresh_token', 'client_credentials'].map((grant_type) => {
    const grant = {
      grant_type,
      client_id: 'erg-ladder-app',
      redirect_uri: 'ergladder://signed-in',
    };
    const fields = { ...grant, code: 'a', code_verifier: 'v'.repeat(50), refresh_token: 'a' };
    return ['/api/auth/oauth2/token', fields] as const;
  }),
])('%s answers bad input without failing', async (url, fields) => {
  await server.db.delete(rateCounts);
  const flow = signInFlow(server.app);
  for (const name of Object.keys(fields)) {
    for (const bad of BAD_VALUES) {
      const asForm = await flow.postForm(url, {
        ...fields,
        [name]: decodeURIComponent(asText(bad)),
      });
      const asJson = await server.app
        .inject()
        .post(url)
        .body({ ...fields, [name]: bad });
      expect(
        Math.max(asForm.statusCode, asJson.statusCode),
        `${name} = ${asText(bad)}`,
      ).toBeLessThan(500);
    }
  }
});
