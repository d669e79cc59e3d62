import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { ApiProblem } from '@/services/api/problem';
import { clearReads, restoreReads } from '@/services/queries/diskCache';
import { CACHE_LIFE_MS, keptOnDisk, queryClient } from '@/services/queries/queryClient';

const read = (key: string, queryFn: () => unknown, options: object = keptOnDisk) =>
  queryClient.prefetchQuery({ ...options, queryKey: [key], queryFn });

const onDisk = async () => (await AsyncStorage.getItem('reads')) ?? '';
const saved = (text: string) => waitFor(async () => expect(await onDisk()).toContain(text));

async function relaunch(accountId: string) {
  const text = await onDisk();
  await clearReads();
  await AsyncStorage.setItem('reads', text);
  await restoreReads(accountId);
}

beforeEach(() => restoreReads('first'));
afterEach(() => {
  jest.restoreAllMocks();
  return clearReads();
});

test('only a read that opts in reaches the disk', async () => {
  await read('weight', () => '78.4', { gcTime: Infinity });
  await read('standings', () => 'rows');
  await saved('rows');
  expect(await onDisk()).not.toContain('78.4');
});

test('a copy survives a failed refresh and a relaunch', async () => {
  await read('standings', () => 'rows');
  await read('standings', () => Promise.reject(ApiProblem.unreachable()));
  await read('marker', () => 'later');
  await saved('later');
  await relaunch('first');
  expect(queryClient.getQueryData(['standings'])).toBe('rows');
});

test("another account gets none of the first one's copies", async () => {
  await read('standings', () => 'rows');
  await saved('rows');
  await relaunch('second');
  expect(queryClient.getQueryData(['standings'])).toBeUndefined();
  expect(await onDisk()).not.toContain('rows');
});

test('a copy goes after seven days, even when newer ones were saved since', async () => {
  const start = Date.now();
  await read('old', () => 'a name');
  const now = jest.spyOn(Date, 'now').mockReturnValue(start + CACHE_LIFE_MS - 60_000);
  await read('new', () => 'fresh');
  await saved('fresh');
  now.mockReturnValue(start + CACHE_LIFE_MS + 60_000);
  await relaunch('first');
  expect(queryClient.getQueryData(['old'])).toBeUndefined();
  expect(queryClient.getQueryData(['new'])).toBe('fresh');
  await waitFor(async () => expect(await onDisk()).not.toContain('a name'));
});

test('a refusal drops the copy, and the others that are not on screen', async () => {
  await read('gym standings', () => 'members');
  await read('gym challenge', () => 'opponent');
  await saved('opponent');
  const refusal = ApiProblem.fromAnswer(404, { code: 'notFound', reason: 'Not found.' });
  await read('gym standings', () => Promise.reject(refusal));
  await waitFor(async () => expect(await onDisk()).not.toMatch(/members|opponent/));
});

test('the copies leave room for races', async () => {
  for (let page = 0; page < 30; page++) await read(`big ${page}`, () => 'x'.repeat(100_000));
  await saved('big');
  expect((await onDisk()).length).toBeLessThan(800_000);
});
