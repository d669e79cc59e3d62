import { focusManager } from '@tanstack/react-query';
import { heldCredentials } from '@/services/auth/credentials';
import { beginSession } from '@/services/auth/session';
import { createPollingPush, TEST_MESSAGE_EVERY_MS } from '@/services/push/pollingPush';
import { POLL_EVERY_MS } from '@/services/queries/live';
import { queryClient } from '@/services/queries/queryClient';
import { cutOff, interceptApi, tokens } from './support/renderApp';

const approval = { id: 'first', kind: 'weighInApproved', challenge: null };

let waiting: (typeof approval)[];
let devices: unknown[];
let stop: () => void;

function serveInbox() {
  interceptApi(/GET \/api\/notifications/, () =>
    Response.json({ notifications: waiting, waitingOnMe: 0, toJudge: [] }),
  );
  interceptApi(/acknowledge/, async (request) => {
    const { ids }: { ids: string[] } = await request.json();
    waiting = waiting.filter(({ id }) => !ids.includes(id));
    return Response.json({ done: true });
  });
  interceptApi(/PUT \/api\/devices/, async (request) => {
    devices.push(await request.json());
    return Response.json({ done: true });
  });
}

function register(sendsTests = false) {
  const push = createPollingPush({ sendsTests });
  stop = push.register(heldCredentials()?.accountId ?? '');
  return push;
}

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  await beginSession({ accessToken: tokens.newcomer }, true);
  waiting = [approval];
  devices = [];
  serveInbox();
  queryClient.mount();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => {
  stop();
  queryClient.unmount();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

test('a message waits on the server until there is a handler', async () => {
  const push = register();
  await pass(2 * POLL_EVERY_MS);
  expect(waiting).toEqual([approval]);

  const handler = jest.fn();
  push.onMessage(handler);
  await pass(2 * POLL_EVERY_MS);
  expect(handler.mock.calls).toEqual([[[approval]]]);
  expect(waiting).toEqual([]);
});

test('failed calls are made again, without showing a message twice', async () => {
  interceptApi(/acknowledge|devices/, cutOff);
  const handler = jest.fn();
  register().onMessage(handler);
  await pass(2 * POLL_EVERY_MS);
  expect(waiting).toEqual([approval]);

  serveInbox();
  await pass(3 * POLL_EVERY_MS);
  expect(handler).toHaveBeenCalledTimes(1);
  expect(waiting).toEqual([]);
  expect(devices).toEqual([expect.objectContaining({ token: heldCredentials()?.deviceToken })]);
});

test('an app in the background hears nothing, and catches up at once on its return', async () => {
  focusManager.setFocused(false);
  const handler = jest.fn();
  register().onMessage(handler);
  await pass(2.5 * POLL_EVERY_MS);
  expect(handler).not.toHaveBeenCalled();

  focusManager.setFocused(true);
  await pass(100);
  expect(handler.mock.calls).toEqual([[[approval]]]);
});

test.each([
  [true, 1],
  [false, 0],
])('with sendsTests %s, the timer sends %i test messages', async (sendsTests, count) => {
  waiting = [];
  const handler = jest.fn();
  register(sendsTests).onMessage(handler);
  await pass(TEST_MESSAGE_EVERY_MS);
  expect(handler).toHaveBeenCalledTimes(count);
});
