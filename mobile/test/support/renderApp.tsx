import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/App';
import { dropCredentials } from '@/services/auth/credentials';
import { beginSession } from '@/services/auth/session';
import { clearReads } from '@/services/queries/diskCache';
import type { Persona } from '../../../e2e/support/demo';

export const tokens: Record<Persona, string> = JSON.parse(process.env.DEMO_TOKENS ?? '{}');

type Answer = (request: Request) => Response | Promise<Response>;

const nodeFetch = globalThis.fetch;

// Compiling a test file can outlast a kept connection, whose next use would then fail.
function network(...call: Parameters<typeof fetch>) {
  const request = new Request(...call);
  request.headers.set('connection', 'close');
  return nodeFetch(request);
}

let intercepts: { route: RegExp; answer: Answer }[] = [];

globalThis.fetch = async (input, init) => {
  const request = new Request(input, init);
  const line = `${request.method} ${new URL(request.url).pathname}`;
  const intercept = intercepts.findLast(({ route }) => route.test(line));
  return intercept ? intercept.answer(request) : network(request);
};

/** Answers in place of the server where "METHOD /path" matches, until the test ends. */
export const interceptApi = (route: RegExp, answer: Answer) => intercepts.push({ route, answer });

export const cutOff: Answer = () => Promise.reject(new TypeError('Network request failed'));

/** Reads the demo server as a persona, to find the ids that a test opens. */
export const readAs = async (persona: Persona, path: string) =>
  (
    await network(`${process.env.DEMO_URL}${path}`, {
      headers: { authorization: `Bearer ${tokens[persona]}` },
    })
  ).json();

/** Renders the whole app at a path, signed in to the demo server, which all tests share. */
export async function renderApp({ persona, path = '' }: { persona?: Persona; path?: string }) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`ergladder://${path.replace(/^\//, '')}`);
  if (persona) await beginSession({ accessToken: tokens[persona] }, true);
  else await dropCredentials('none');
  render(<App />);
  await act(() => Promise.resolve());
  return screen;
}

afterEach(async () => {
  intercepts = [];
  cleanup();
  await dropCredentials('none');
  await clearReads();
  await AsyncStorage.clear();
});
