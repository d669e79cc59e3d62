import { renderApp } from './support/renderApp';

test('Sign in says that the app is independent, and offers the demo personas', async () => {
  const screen = await renderApp({});
  expect(await screen.findByRole('button', { name: 'Sign in or sign up' })).toBeOnTheScreen();
  expect(screen.getByText(/independent of the ergometer maker/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Gym admin' })).toBeOnTheScreen();
});
