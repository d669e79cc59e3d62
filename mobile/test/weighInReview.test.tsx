import { fireEvent, screen } from '@testing-library/react-native';
import { cutOff, interceptApi, readAs, renderApp } from './support/renderApp';

async function openWaitingWeighIn() {
  const { items } = await readAs('reviewer', '/api/review/weigh-ins');
  await renderApp({ persona: 'reviewer', path: `/review/weigh-ins/${items[0].id}` });
}

test('the queue leads to the claim, the photo and the decision', async () => {
  await renderApp({ persona: 'reviewer', path: '/review/weigh-ins' });
  fireEvent.press(await screen.findByRole('button', { name: /김민지/ }));
  expect(await screen.findByText('66.5 kg')).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('button', { name: 'Zoom in' }));
  expect(screen.getByText('Drag to move around.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('a weigh-in cannot be approved without its photo', async () => {
  interceptApi(/\/photo$/, cutOff);
  await openWaitingWeighIn();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a claim that cannot load offers a retry and no decision', async () => {
  interceptApi(/^GET \/api\/review\/weigh-ins\/./, cutOff);
  await openWaitingWeighIn();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
});

test('an athlete who opens the queue gets a refusal, not an empty list', async () => {
  await renderApp({ persona: 'athlete', path: '/review/weigh-ins' });
  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
});
