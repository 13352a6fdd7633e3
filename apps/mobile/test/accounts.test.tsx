import { FUNCTION_NAMES } from '@runclub/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryBackend } from './memory-backend';
import { fillField, pressControl, renderApp } from './support/render-app';

async function requestCode() {
  await pressControl('Claim account');
  await fillField('Email', 'ana@example.com');
  await pressControl('Send code');
}

test('the in-memory backend has every function of the contract', () => {
  expect(Object.keys(createMemoryBackend().functions).sort()).toEqual(FUNCTION_NAMES.toSorted());
});

test('a first claim goes through the name step to Home', async () => {
  const { backend } = renderApp({ isSignedIn: false });
  backend.store.account.hasChosenName = false;

  await requestCode();
  await fillField('Code', '004 217');
  await fillField('Display name', 'Ana');
  await pressControl('Finish');

  expect(await screen.findByText('Next practice')).toBeOnTheScreen();
  expect(backend.store.account.displayName).toBe('Ana');
});

test('signing in stores the token in secure storage', async () => {
  const { device } = renderApp({ isSignedIn: false });

  await requestCode();
  await fillField('Code', '004217');
  await screen.findByText('Next practice');

  expect([...device.secureStorage.items.values()]).toEqual(['memory-token']);
});

test('an unreachable server shows the retry message and keeps the email', async () => {
  const { backend } = renderApp({ isSignedIn: false });
  backend.isOffline = true;

  await requestCode();

  expect(await screen.findByText("You're offline — try again when connected.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

test('a rate limit is shown beside the field', async () => {
  const { backend } = renderApp({ isSignedIn: false });
  backend.refuseCalls(
    'requestCode',
    { code: 'rateLimited', message: 'Too many attempts, wait a minute' },
    429,
  );

  await requestCode();

  expect(await screen.findByRole('alert')).toHaveTextContent('Too many attempts, wait a minute');
});

test('a revoked session returns to Welcome and forgets the token', async () => {
  const { backend, device } = renderApp();
  backend.refuseCalls('home', { code: 'unauthenticated', message: 'Sign in to continue' }, 401);

  expect(await screen.findByRole('button', { name: 'Claim account' })).toBeOnTheScreen();
  expect(device.secureStorage.items.size).toBe(0);
});

test('Profile switches paces to miles', async () => {
  const { backend } = renderApp({ path: 'profile' });

  await pressControl('Miles', 'radio');

  expect(await screen.findByRole('radio', { name: 'Miles', checked: true })).toBeOnTheScreen();
  expect(backend.store.account.paceUnit).toBe('mile');
});

test('an admin renames the club', async () => {
  const { backend } = renderApp({ path: 'admin/club', backend: createMemoryBackend('admin') });

  await fillField('Club name', ' Hill  Harriers ');
  await pressControl('Save');

  await waitFor(() => expect(backend.store.account.club.name).toBe('Hill Harriers'));
});
