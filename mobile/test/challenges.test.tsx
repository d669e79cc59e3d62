import { fireEvent } from '@testing-library/react-native';
import type { Schemas } from '@/types/api';
import { cutOff, interceptApi, readAs, renderApp } from './support/renderApp';

const incoming = async (): Promise<Schemas['Challenge']> =>
  (await readAs('athlete', '/api/challenges?segment=incoming')).items[0];

test('Challenges leads from an incoming row to Accept and Decline', async () => {
  const screen = await renderApp({ persona: 'athlete', path: 'challenges' });
  fireEvent.press(await screen.findByText(/^Answer by/));
  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Decline' }));
  expect(await screen.findByText(/It counts as a win for 佐藤 陽翔/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
});

test.each([
  [{ state: 'resolved', winner: null }, 'A tie', 'The ranks stay as they were.'],
  [{ state: 'void', winner: null }, 'No result', 'It counts for neither side.'],
  [{ state: 'resolved', winner: 'target' }, 'You won', 'The ranks stay as they were.'],
  [{ state: 'expired', winner: 'challenger' }, 'You lost', /not accepted within 48 hours/],
])('to its target, %j reads "%s"', async (outcome, headline, explanation) => {
  const challenge = await incoming();
  interceptApi(/GET \/api\/challenges$/, cutOff);
  interceptApi(/GET \/api\/challenges\/./, () => Response.json({ ...challenge, ...outcome }));
  const screen = await renderApp({ persona: 'athlete', path: `challenges/${challenge.id}` });
  expect(await screen.findByText(headline)).toBeOnTheScreen();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Accept|Race)$/ })).toBeNull();
});

test('Challenge detail asks for a weigh-in before a Power-to-Weight challenge is accepted', async () => {
  const challenge = await incoming();
  const ladder = { ...challenge.ladder, type: 'ptw', scoreUnit: 'wkg' };
  interceptApi(/GET \/api\/challenges\/./, () => Response.json({ ...challenge, ladder }));
  const screen = await renderApp({ persona: 'newcomer', path: `challenges/${challenge.id}` });
  expect(await screen.findByText('You have no verified weight')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('the dispute queue shows the reason, and offers every ruling', async () => {
  const screen = await renderApp({ persona: 'reviewer', path: 'review/disputes' });
  expect(await screen.findByText('That is far quicker than their best.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^(Uphold|Invalidate|Void) / })).toHaveLength(4);
});

test.each(['challenges', 'challenges/any', 'review/disputes'])(
  'a failed load of /%s says so',
  async (path) => {
    interceptApi(/GET \/api\/(challenges|review\/disputes)/, cutOff);
    const screen = await renderApp({ persona: 'reviewer', path });
    expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  },
);
