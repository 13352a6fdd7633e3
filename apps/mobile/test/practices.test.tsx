import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryBackend } from './memory-backend';
import { fillField, pressControl, renderApp } from './support/render-app';

test('a member books from the schedule', async () => {
  const { device } = renderApp();

  await pressControl('Schedule', 'tab');
  await pressControl(/Track night/);
  await pressControl('Book');

  expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  expect(device.toasts).toEqual([{ kind: 'success', message: 'You’re booked' }]);
});

test('a refused booking shows the refusal as a toast', async () => {
  const { backend, device } = renderApp({ path: 'schedule' });
  backend.refuseCalls('book', { code: 'practiceFull', message: 'Practice full' });

  await pressControl(/Track night/);
  await pressControl('Book');

  await waitFor(() => expect(device.toasts).toEqual([{ kind: 'error', message: 'Practice full' }]));
});

test('the schedule is readable after a restart offline', async () => {
  const { backend, device } = renderApp({ path: 'schedule' });
  await waitFor(() => expect(device.storage.items.get('query-cache')).toContain('Track night'));
  screen.unmount();

  backend.isOffline = true;
  renderApp({ path: 'schedule', backend, device });

  expect(await screen.findByText(/^Offline · updated/)).toBeOnTheScreen();
  expect(screen.getByText('Track night')).toBeOnTheScreen();
});

test('a coach creates a practice', async () => {
  renderApp({ path: 'schedule', backend: createMemoryBackend('coach') });

  await pressControl('New practice');
  await fillField('Title', 'Hill clinic');
  await fillField('Place', 'Observatory Hill');
  await fillField('Spots', '8');
  await pressControl('Create practice');

  expect(await screen.findByRole('button', { name: /Hill clinic/ })).toHaveTextContent(/8 left/);
});

test('an invalid practice shows the error and keeps what was typed', async () => {
  renderApp({ path: 'practices/new', backend: createMemoryBackend('coach') });

  await fillField('Title', 'Hill clinic');
  await pressControl('Create practice');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a place');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hill clinic');
});
