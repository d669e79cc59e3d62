import createClient from 'openapi-fetch';
import type { paths } from '../../mobile/src/types/api.generated';
import { runServer } from '../../server/test/support/command';

export type Persona = 'athlete' | 'rival' | 'stranger' | 'newcomer' | 'gymAdmin' | 'reviewer';

export async function startDemo() {
  const { url, stop } = await runServer('demo');
  const { personas }: { personas: { key: Persona; token: string }[] } = await (
    await fetch(`${url}/demo`)
  ).json();
  const tokens = Object.fromEntries(personas.map(({ key, token }) => [key, token]));

  async function control(path: string, body: object) {
    const response = await fetch(`${url}/demo/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(await response.text());
  }

  return {
    url,
    stop,
    tokens,
    /** The data API as a persona, to arrange a test or to check behind the screens. */
    api: (persona: Persona) =>
      createClient<paths>({
        baseUrl: url,
        headers: { authorization: `Bearer ${tokens[persona]}` },
      }),
    advanceHours: (advanceHours: number) => control('clock', { advanceHours }),
    setNetwork: (network: { latencyMs?: number; failureRate?: number }) =>
      control('network', network),
  };
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;

/** The data of a call that the test needs to succeed. */
export async function dataOf<Data>(call: Promise<{ data?: Data; error?: unknown }>) {
  const { data, error } = await call;
  if (data === undefined) throw new Error(`The call was refused: ${JSON.stringify(error)}`);
  return data;
}
