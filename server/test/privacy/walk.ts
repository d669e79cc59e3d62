import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { OpenAPIV3_1 } from 'openapi-types';
import { z } from 'zod';
import { buildApp } from '../../src/app';
import type { Database } from '../../src/db/database';
import { readSettings } from '../../src/settings';
import { clientFor } from '../support/client';
import type { TestServer } from '../support/server';
import type { AccessRule, ViewerKind } from './accessRules';
import { marksOf, sightingsIn } from './marks';
import { requestsFor } from './requests';
import type { World } from './world';

type Requests = ReturnType<typeof requestsFor>[number];

const sorted = (items: Iterable<string>) => [...new Set(items)].sort();

/** Nobody may get another's user id or email, whoever that is. */
function marksFor(viewer: string, world: World) {
  const others = Object.entries(world.people).filter(([kind]) => ![viewer, 'owner'].includes(kind));
  const anothersAccount = others.flatMap(([, who]) => [who.profile.id, who.authSubject, who.email]);
  return { ...marksOf(world), anothersAccount };
}

/** Each request is undone, so that the next one meets the same world. */
async function answersTo(tx: Database, client: ReturnType<typeof clientFor>, requests: Requests) {
  const answers = [];
  for (const input of requests.inputs) {
    answers.push(await client.send({ ...requests, schema: { response: { 200: z.any() } } }, input));
    await tx.execute(sql`rollback to savepoint walk`);
  }
  return answers;
}

type Answers = Awaited<ReturnType<typeof answersTo>>;

/** Refusals that differ only by the id in the path would tell which of the ids exist. */
function tellsIdsApart({ inputs }: Requests, answers: Answers) {
  return inputs.some(({ body, query }) => {
    const alike = (index: number) =>
      inputs[index]?.body === body && isDeepStrictEqual(inputs[index]?.query, query);
    const refusals = answers.filter(({ statusCode }, index) => statusCode !== 200 && alike(index));
    return sorted(refusals.map((refusal) => refusal.body)).length > 1;
  });
}

function problemsWith(viewer: ViewerKind, rule: AccessRule, answers: Answers, sightings: string[]) {
  const problems = answers
    .filter(({ statusCode }) => statusCode === 400 || statusCode >= 500)
    .map(({ statusCode, body }) => `never reaches its rules: ${statusCode} ${body}`);

  const isOpen = answers.some(({ statusCode }) => statusCode === 200);
  if (isOpen !== rule.openTo.includes(viewer)) problems.push(isOpen ? 'is open' : 'is closed');

  const seen = sightings.filter(
    (mark) => viewer !== 'owner' || /Weight$|Photo$|^anothers/.test(mark),
  );
  const allowed = rule.shows?.[viewer] ?? [];
  problems.push(
    ...seen.filter((mark) => !allowed.includes(mark)).map((mark) => `leaks ${mark}`),
    ...allowed.filter((mark) => !seen.includes(mark)).map((mark) => `no longer shows ${mark}`),
  );
  return problems;
}

interface WalkOptions {
  rules: Record<string, AccessRule>;
  /** For proving that the walk can fail. */
  tamper?: (app: FastifyInstance) => void;
  only?: RegExp;
}

/** Sends every request as every viewer. Returns what breaks a rule, and the marks that it met. */
export function walk(server: TestServer, world: World, { rules, tamper, only = /./ }: WalkOptions) {
  const tokens = [
    ...Object.entries({ ...world.people, withoutProfile: world.withoutProfile }),
    ['signedOut', { token: null }],
  ] as [ViewerKind, { token: string | null }][];

  return server.db.transaction(async (tx) => {
    const logSink = { write: (line: string) => server.logs.push(line) };
    const context = { ...server.context, db: tx, mailer: null };
    const app = await buildApp(context, { ...readSettings({}), logSink });
    tamper?.(app);
    const document = (await app.inject('/openapi.json')).json<OpenAPIV3_1.Document>();
    const routes = requestsFor(document, world);
    const problems = Object.keys(rules)
      .filter((route) => !routes.some((each) => each.route === route))
      .map((route) => `${route} has a rule but does not exist`);
    const met = new Set<string>();
    await tx.execute(sql`savepoint walk`);

    for (const requests of routes.filter(({ route }) => only.test(route))) {
      const { route } = requests;
      const rule = rules[route];
      if (!rule) {
        problems.push(`${route} has no access rule`);
        continue;
      }
      for (const [viewer, { token }] of tokens) {
        const answers = await answersTo(tx, clientFor(app, token), requests);
        const marks = marksFor(viewer, world);
        const sightings = sorted(answers.flatMap((answer) => sightingsIn(answer.json(), marks)));
        const found = problemsWith(viewer, rule, answers, sightings);
        if (viewer === 'stranger' && tellsIdsApart(requests, answers))
          found.push('tells ids apart');
        problems.push(...sorted(found).map((problem) => `${route}, as ${viewer}, ${problem}`));
        for (const mark of sightings) met.add(mark);
      }
    }
    await app.close();

    const log = server.logs.map((line): unknown => ({ ...JSON.parse(line), pid: null }));
    const logged = sorted(sightingsIn(log, { ...marksFor('nobody', world), photo: ['/9j/'] }));
    return { problems: [...problems, ...logged.map((mark) => `The log holds ${mark}`)], met };
  });
}
