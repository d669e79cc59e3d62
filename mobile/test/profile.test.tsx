import { fireEvent } from '@testing-library/react-native';
import { interceptApi, readAs, renderApp } from './support/renderApp';

// The native switch calls it `value` on iOS and `on` on Android.
const isOn = ({ props }: { props: Record<string, unknown> }) => props.value ?? props.on;

test('Profile previews both aliases, with the name off', async () => {
  const { profile } = await readAs('athlete', '/api/me');
  const screen = await renderApp({ persona: 'athlete', path: 'profile' });
  expect(await screen.findByText(profile.alias)).toBeOnTheScreen();
  expect(screen.getByText(profile.ptwAlias)).toBeOnTheScreen();
  expect(isOn(screen.getByLabelText('Show my name in public'))).toBe(false);
  expect(screen.getByText(/independent of the ergometer maker/)).toBeOnTheScreen();
  expect(screen.queryByText('Review weigh-ins')).toBeNull();
});

test("a reviewer's Profile leads to the review work", async () => {
  const screen = await renderApp({ persona: 'reviewer', path: 'profile' });
  expect(await screen.findByRole('button', { name: /^Review weigh-ins/ })).toBeOnTheScreen();
});

test('an account with no profile gets Profile setup, which names what is missing', async () => {
  interceptApi(/GET \/api\/me$/, () =>
    Response.json({ accountId: 'new', email: 'new@example.org', profile: null }),
  );
  const screen = await renderApp({ persona: 'newcomer' });
  fireEvent.changeText(await screen.findByLabelText('Birth year'), 'abc');
  fireEvent.press(screen.getByRole('button', { name: 'Save and continue' }));
  expect(await screen.findByText('A display name cannot be blank.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter the year you were born/)).toBeOnTheScreen();
  expect(isOn(screen.getByLabelText('Show my name in public'))).toBe(false);
});

test('a failed profile save keeps what was typed', async () => {
  interceptApi(/PATCH/, () => Response.json({ code: 'down', reason: 'Down.' }, { status: 503 }));
  const screen = await renderApp({ persona: 'athlete', path: 'profile/edit' });
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Alex M');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Down.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Alex M')).toBeOnTheScreen();
});

test('Delete account stays off until the word is typed', async () => {
  const screen = await renderApp({ persona: 'athlete', path: 'profile/delete' });
  const button = await screen.findByRole('button', { name: 'Delete my account' });
  expect(button).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete');
  expect(button).toBeEnabled();
});
