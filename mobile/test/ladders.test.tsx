import { fireEvent } from '@testing-library/react-native';
import { pageStartFor } from '@/features/ladders/rankWindow';
import type { Schemas } from '@/types/api';
import { cutOff, interceptApi, readAs, renderApp } from './support/renderApp';

async function row2000(): Promise<Schemas['StandingsPage']> {
  const { ladders }: { ladders: Schemas['Ladder'][] } = await readAs('athlete', '/api/ladders');
  const ladder = ladders.find(({ eventValue, type }) => eventValue === 2000 && type === 'open');
  return readAs('athlete', `/api/ladders/${ladder?.id}/standings`);
}

test('Ladders shows the own rank, and filters by machine', async () => {
  const screen = await renderApp({ persona: 'athlete' });
  expect(await screen.findByLabelText('Rank 8 of 34')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Bike' }));
  expect(screen.getAllByText('Bike 4000 m')).toHaveLength(2);
  expect(screen.queryByText('Row 2000 m')).toBeNull();
});

test.each(['', 'standings'])(
  'a failed load of /%s does not look like having no ladder',
  async (path) => {
    interceptApi(/GET \/api\/ladders$/, cutOff);
    const screen = await renderApp({ persona: 'newcomer', path });
    expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
    expect(screen.queryByText('Join a ladder to see standings.')).toBeNull();
  },
);

test('Standings leads from a row in reach to the terms of the challenge', async () => {
  const { ladder } = await row2000();
  const screen = await renderApp({ persona: 'athlete', path: `standings/${ladder.id}` });
  fireEvent.press(await screen.findByRole('button', { name: /^Rank 5, Jonas Weber/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Challenge' }));
  expect(await screen.findByText('Win, and you take rank 5')).toBeOnTheScreen();
});

test('Standings says when the target is full', async () => {
  const page = await row2000();
  const inReach = page.inReach.map((rival) => ({ ...rival, block: 'targetFull' }));
  interceptApi(/standings$/, () => Response.json({ ...page, inReach }));
  const screen = await renderApp({ persona: 'athlete', path: `standings/${page.ladder.id}` });
  fireEvent.press(await screen.findByRole('button', { name: /^Rank 6,/ }));
  expect(screen.getByText(/already has two challenges/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Challenge' })).toBeNull();
});

test('Standings that fail to load can be tried again', async () => {
  const page = await row2000();
  interceptApi(/standings$/, cutOff);
  const screen = await renderApp({ persona: 'athlete', path: `standings/${page.ladder.id}` });
  const retry = await screen.findByRole('button', { name: 'Try again' });
  interceptApi(/standings$/, () => Response.json(page));
  fireEvent.press(retry);
  expect(await screen.findByRole('button', { name: /^Rank 8,.*You$/ })).toBeOnTheScreen();
});

test('a link to a ladder that the athlete may not see says so', async () => {
  const { ladders }: { ladders: Schemas['Ladder'][] } = await readAs('athlete', '/api/ladders');
  const path = `standings/${ladders.find(({ gym }) => gym)?.id}`;
  const screen = await renderApp({ persona: 'stranger', path });
  expect(await screen.findByText('This ladder is not available')).toBeOnTheScreen();
});

test('Challenge create offers nothing for a target out of reach', async () => {
  const { ladder, rows } = await row2000();
  const path = `standings/${ladder.id}/challenge/${rows[3]?.entryId}`;
  const screen = await renderApp({ persona: 'athlete', path });
  expect(await screen.findByText('This athlete is not in reach')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send challenge' })).toBeNull();
});

test.each([
  [1, 0],
  [74, 0],
  [75, 50],
  [124, 50],
  [10_008, 9_950],
])('the opening page for rank %i starts after rank %i', (rank, start) => {
  expect(pageStartFor(rank)).toBe(start);
});
