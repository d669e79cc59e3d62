import { simulatePiece } from '@erg/core/monitor/simulator/simulatePiece';
import { judgePiece } from '@erg/core/race/judge';
import { packPiece } from '@erg/core/race/packedPiece';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { chartScaleOf } from '@/features/diagnostics/chartScale';
import { keepPiece } from '@/services/races/library';
import { currentAccountId } from '@/store/session';
import { storedRaces } from '@/store/storedRaces';
import type { Schemas } from '@/types/api';
import { cutOff, interceptApi, readAs, renderApp } from './support/renderApp';

async function ownResult(type: 'open' | 'ptw') {
  const { items }: { items: Schemas['OwnResult'][] } = await readAs('athlete', '/api/results');
  const result = items.find(({ ladder }) => ladder.type === type && ladder.eventValue === 2000);
  if (!result) throw new Error(`The demo's athlete has no ${type} result.`);
  return result;
}

/** Opens a result of the demo's, as the server would answer had it gone another way. */
async function openChanged(type: 'open' | 'ptw', change: Partial<Schemas['OwnResultDetail']>) {
  const path = `/results/${(await ownResult(type)).id}`;
  const detail = await readAs('athlete', `/api${path}`);
  interceptApi(/GET \/api\/results\/./, () => Response.json({ ...detail, ...change }));
  await renderApp({ persona: 'athlete', path });
}

const ROW_2000 = { machine: 'row', eventKind: 'distance', eventValue: 2000 } as const;

afterEach(() => act(() => storedRaces.setState({ races: [] })));

test('a Power-to-Weight result shows its sum and its chart, and is not kept on disk', async () => {
  const { id, avgWatts, score, challengeId } = await ownResult('ptw');
  await renderApp({ persona: 'athlete', path: `/results/${id}` });
  const sum = `${avgWatts.toFixed(1)} W ÷ 80.0 kg = ${score?.toFixed(2)} W/kg`;
  expect(await screen.findByText(sum)).toBeOnTheScreen();
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 358 } } });
  expect(screen.getByLabelText(/^Pace \/500 m over the piece/)).toBeOnTheScreen();

  // The challenge is read after the result, so a save that has it would have had the result too.
  await waitFor(async () => expect(await AsyncStorage.getItem('reads')).toContain(challengeId));
  expect(await AsyncStorage.getItem('reads')).not.toMatch(/weightKg|avgWatts/);
});

test('a valid piece with no score says "Weigh-in needed." and leads to Weigh-in', async () => {
  await openChanged('ptw', { score: null, weightKg: null });
  expect(await screen.findByText('Weigh-in needed.')).toBeOnTheScreen();
  expect(screen.queryByText(/W\/kg$/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Go to Weigh-in' }));
  expect(await screen.findAllByText(/80\.0 kg/)).not.toHaveLength(0);
});

test('a reused stream, which only the server can know of, is named with what to do', async () => {
  const verdict = judgePiece(simulatePiece(ROW_2000, { seed: 1 }), ROW_2000, {
    streamReused: true,
  });
  await openChanged('open', { ...verdict, invalidReason: 'failedChecks', score: null });
  expect(await screen.findByText('Invalid')).toBeOnTheScreen();
  expect(screen.getByText(/already has this sample stream/)).toBeOnTheScreen();
  expect(screen.getByTestId('check-live')).toHaveTextContent(/needs its own piece/);
});

test('a gap just over the limit reads as over it, and is never folded away', async () => {
  const short = [20, 40, 60, 80, 100, 120].map((atSec) => ({ atSec, forSec: 2.5 }));
  const gaps = [...short, { atSec: 200, forSec: 10.01 }];
  const piece = simulatePiece(ROW_2000, { seed: 1, gaps });
  const rejected = { invalidReason: 'failedChecks', score: null } as const;
  await openChanged('open', {
    ...judgePiece(piece, ROW_2000),
    ...rejected,
    piece: packPiece(piece),
  });
  const check = within(await screen.findByTestId('check-gap'));
  expect(check.getByText('10.01 s')).toBeOnTheScreen();
  expect(check.getByText('Limit 10 s')).toBeOnTheScreen();
  expect(screen.getAllByText('10.01 s')).toHaveLength(2);
  expect(screen.getAllByText(/^Gap at/)).toHaveLength(6);
  fireEvent.press(screen.getByRole('button', { name: 'Show all 7 gaps' }));
  expect(screen.getAllByText(/^Gap at/)).toHaveLength(7);
});

test('with no network, My results still lists and opens what is on the device', async () => {
  interceptApi(/\/api\/results/, cutOff);
  await renderApp({ persona: 'athlete', path: '/results' });
  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();

  const purpose = { event: ROW_2000, ladder: null, challengeId: null, raceBy: null };
  const race = { id: 'quit', accountId: currentAccountId() ?? '', purpose, connectedAtMs: 0 };
  const piece = simulatePiece(ROW_2000, { seed: 1, quitAtSec: 100 });
  await act(() => keepPiece({ ...race, version: 1 }, piece));
  // Its time would read as a record, so the row shows how far it got.
  const row = screen.getByRole('button', { name: /^Practice · / });
  expect(row).toHaveTextContent(/\d{3} mIncomplete/);
  fireEvent.press(row);
  expect(await screen.findByText(/stopped on the monitor before its end/)).toBeOnTheScreen();
  expect(await screen.findByText('Splits')).toBeOnTheScreen();
});

test('My results lists what was uploaded, and tells a newcomer where to begin', async () => {
  const { score } = await ownResult('ptw');
  await renderApp({ persona: 'athlete', path: '/results' });
  expect(await screen.findAllByText(`${score?.toFixed(2)} W/kg`)).not.toHaveLength(0);
  screen.unmount();
  await renderApp({ persona: 'newcomer', path: '/results' });
  expect(await screen.findByText('No uploaded results yet')).toBeOnTheScreen();
});

test("someone else's result is not found", async () => {
  await renderApp({ persona: 'rival', path: `/results/${(await ownResult('ptw')).id}` });
  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
});

test('Results review puts the flagged result first, and keeps the reason if a void fails', async () => {
  interceptApi(/POST .*\/void/, cutOff);
  await renderApp({ persona: 'reviewer', path: '/review/results' });
  const [first] = await screen.findAllByText(/^Flagged for review$| samples, /);
  expect(first).toHaveTextContent('Flagged for review');

  const [voidFirst] = screen.getAllByRole('button', { name: /^Void the result of/ });
  if (voidFirst) fireEvent.press(voidFirst);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Beyond the record');
  fireEvent.press(screen.getByRole('button', { name: 'Void result' }));
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Beyond the record');
});

test('Results review is refused to an athlete', async () => {
  await renderApp({ persona: 'athlete', path: '/review/results' });
  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
});

describe('the chart’s scale', () => {
  test('a faster pace is higher, and a stop sits on the bottom', () => {
    const scale = chartScaleOf([103, 98.2, null, 110.5], true);
    expect(scale?.labels).toEqual([120, 110, 100, 90]);
    expect([98, 110, null].map((pace) => scale?.heightOf(pace))).toEqual([22, 10, 0]);
  });

  test('the slow first strokes do not flatten the rest', () => {
    const scale = chartScaleOf([40, ...Array<number>(50).fill(301), 314], false);
    expect(scale?.labels).toEqual([300, 305, 310, 315]);
    expect(scale?.heightOf(40)).toBe(0);
  });

  test('a rest does not flatten the pace, and a steady figure stays off the bottom', () => {
    expect(chartScaleOf([120, 120, 121, 119, 122, 400], true)?.labels).toEqual([
      160, 140, 120, 100,
    ]);
    expect(chartScaleOf([27, 27, 27], false)?.heightOf(27)).toBe(1);
  });

  test('nothing is drawn for a belt that was not worn', () => {
    expect(chartScaleOf([null, null], false)).toBeNull();
  });
});
