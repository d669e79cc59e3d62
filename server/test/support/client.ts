import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import type { z } from 'zod';

interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  schema: { response: { 200: z.ZodType } };
}

type Answer<E extends Endpoint> = z.output<E['schema']['response'][200]>;

interface Input<Body> {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: Body;
}

type BodyOf<E> = E extends { schema: { body: infer Body } } ? z.input<Body> : never;

function addressOf({ url }: Endpoint, { params = {}, query = {} }: Input<unknown>) {
  const path = url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) search.set(name, String(value));
  }
  return search.size > 0 ? `${path}?${search}` : path;
}

/** Calls endpoints as they are declared in a feature's endpoints.ts. */
export function clientFor(app: FastifyInstance, token: string | null) {
  /** The raw response, for any input at all. */
  function send(endpoint: Endpoint, input: Input<unknown> = {}): Promise<LightMyRequestResponse> {
    const hasBody = input.body !== undefined;
    return app.inject({
      method: endpoint.method,
      url: addressOf(endpoint, input),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(hasBody && { 'content-type': 'application/json' }),
      },
      payload: hasBody ? JSON.stringify(input.body) : undefined,
    });
  }

  /** The typed answer. Throws unless the status is 200. */
  async function call<E extends Endpoint>(endpoint: E, input: Input<BodyOf<E>> = {}) {
    const response = await send(endpoint, input);
    if (response.statusCode !== 200) {
      throw new Error(
        `${endpoint.method} ${endpoint.url}: ${response.statusCode} ${response.body}`,
      );
    }
    return response.json<Answer<E>>();
  }

  /** The status and the problem. Throws if the call succeeds. */
  async function refusal(endpoint: Endpoint, input: Input<unknown> = {}) {
    const response = await send(endpoint, input);
    if (response.statusCode === 200) throw new Error(`${endpoint.url} was not refused.`);
    return { status: response.statusCode, ...response.json<{ code: string; reason: string }>() };
  }

  return { send, call, refusal };
}
