import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { cutOff, interceptApi, readAs, renderApp } from './support/renderApp';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const choose = async (name: string) => fireEvent.press(await screen.findByRole('radio', { name }));

async function openGym(persona: 'gymAdmin' | 'athlete', page = '') {
  const { gyms } = await readAs(persona, '/api/gyms');
  await renderApp({ persona, path: `/gyms/${gyms[0].id}${page}` });
}

test('Gyms lists a member’s gym with its ladders, and no way to manage it', async () => {
  await renderApp({ persona: 'athlete', path: '/gyms' });
  expect(
    await screen.findByRole('button', { name: 'Leave Harbour Rowing Club' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Manage')).toBeNull();
  expect(await screen.findByText(/^Power-to-Weight · \d+ athletes$/)).toBeOnTheScreen();
});

test('a failed load is not shown as having no gym', async () => {
  interceptApi(/^GET \/api\/gyms$/, cutOff);
  await renderApp({ persona: 'athlete', path: '/gyms' });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('You are not in a gym')).toBeNull();
});

test('Gym admin lists the members and hands the code to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openGym('gymAdmin');
  expect(await screen.findByText('Alex Morgan')).toBeOnTheScreen();
  press('Share');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('HARB2R') });
});

test('Gym admin is closed to a plain member', async () => {
  await openGym('athlete');
  expect(await screen.findByText('You are not an admin of this gym')).toBeOnTheScreen();
});

test('a typed event is held to its machine’s limits', async () => {
  const sent: unknown[] = [];
  interceptApi(/^POST \/api\/gyms\/.+\/ladders$/, async (request) => {
    sent.push(await request.json());
    return cutOff(request);
  });
  await openGym('gymAdmin', '/new-ladder');
  await choose('Other distance');
  press('Create ladder');
  expect(await screen.findByText(/^Enter the distance in whole metres/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Distance in metres'), '50,000');
  press('Create ladder');
  expect(await screen.findByText('Choose a distance from 100 to 42195 metres.')).toBeOnTheScreen();

  await choose('Bike');
  await choose('Power-to-Weight');
  press('Create ladder');
  await screen.findByText(/^The server cannot be reached/);
  expect(sent).toEqual([
    { machine: 'bike', eventKind: 'distance', eventValue: 50_000, type: 'ptw' },
  ]);
});

test('Join by code says who will see the name, and keeps the code when it fails', async () => {
  interceptApi(/^POST \/api\/gyms\/join$/, cutOff);
  await renderApp({ persona: 'newcomer', path: '/gyms/join' });
  expect(await screen.findByText(/you appear as Nina Kovač/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Gym code'), 'harb 2r');
  press('Join gym');
  expect(await screen.findByText(/^The server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('harb 2r')).toBeOnTheScreen();
});

test('a gym needs a name', async () => {
  await renderApp({ persona: 'newcomer', path: '/gyms/new' });
  fireEvent.changeText(await screen.findByLabelText('Gym name'), '   ');
  press('Create gym');
  expect(await screen.findByText('A gym name cannot be blank.')).toBeOnTheScreen();
});
