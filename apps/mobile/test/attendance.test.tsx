import { createOfflineError } from '@runclub/contract/errors';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { AppState, Linking } from 'react-native';
import { createMemoryBackend } from './memory-backend';
import { getRoster } from './memory-backend/attendance';
import { createId } from './memory-backend/store';
import { fillField, pressControl, renderApp } from './support/render-app';

function renderSession(options = {}) {
  return renderApp({ path: 'coach', backend: createMemoryBackend('coach'), ...options });
}

function getServerRoster({ store }) {
  return getRoster(store, store.practices[0].id);
}

function waitForStoredRoster(device) {
  return waitFor(() => expect(device.readStoredCache()).toMatch(/^(?=.*"roster")(?=.*Zoë Park)/));
}

test('one tap checks an athlete in', async () => {
  const { backend } = renderSession();

  await pressControl(/Ben Okafor/, 'checkbox');

  expect(screen.getByRole('heading', { name: '1 of 2 here' })).toBeOnTheScreen();
  await waitFor(() => expect(getServerRoster(backend).entries[0].status).toBe('attended'));
});

test('a tap is dated by the server’s clock, not the device’s', async () => {
  jest.setSystemTime(new Date('2031-01-01'));
  const { backend } = renderSession();
  const checkIn = jest.spyOn(backend.functions, 'checkIn');

  await pressControl(/Ben Okafor/, 'checkbox');

  await waitFor(() => expect(checkIn.mock.lastCall[0].at).toMatch(/^2027-03-09T14:00/));
});

test('the phone button dials the emergency phone', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  renderSession();

  await pressControl('Call the emergency phone for Ben Okafor');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:2125550142');
});

test('a walk-in is added offline to a roster that was only fetched ahead', async () => {
  const { backend, device } = renderSession({ path: '' });
  await waitForStoredRoster(device);
  backend.isOffline = true;

  await pressControl('Coach', 'tab');
  await fillField('Search or add a walk-in', 'zoe');
  await pressControl(/Zoë Park/);

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(
    /Zoë Park.*Past due.*Walk-in.*Waiting to sync/,
  );
});

test('a walk-in who has not synced can be timed', async () => {
  const { backend, device } = renderSession();
  await waitForStoredRoster(device);
  backend.isOffline = true;
  await fillField('Search or add a walk-in', 'zoe');
  await pressControl(/Zoë Park/);
  await pressControl('Clear search');

  await pressControl('Time trial');

  expect(await screen.findByLabelText('Time for Zoë Park')).toBeOnTheScreen();
});

test('a refused check-in is undone and explained', async () => {
  const { backend } = renderSession();
  backend.refuseCalls('checkIn', {
    code: 'practiceCancelled',
    message: 'This practice was cancelled',
  });

  await pressControl(/Ben Okafor/, 'checkbox');

  expect(
    await screen.findByText(
      'The check-in for Ben Okafor wasn’t saved. This practice was cancelled',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Ben Okafor/ })).not.toBeChecked();
});

test('a check-in outlives the cached roster and syncs a week later', async () => {
  const { backend, device } = renderSession();
  await waitForStoredRoster(device);
  backend.isOffline = true;
  await pressControl(/Ben Okafor/, 'checkbox');
  screen.unmount();

  jest.setSystemTime(Date.now() + 7 * millisecondsInDay);
  backend.isOffline = false;
  renderSession({ path: '', backend, device });

  await waitFor(() => expect(getServerRoster(backend).entries[0].status).toBe('attended'));
});

test('a stored roster expires after three days', async () => {
  const { backend, device } = renderSession();
  await waitForStoredRoster(device);
  screen.unmount();

  jest.setSystemTime(Date.now() + 3 * millisecondsInDay);
  backend.isOffline = true;
  renderSession({ backend, device });

  await waitFor(() => expect(device.readStoredCache()).not.toContain('Ben Okafor'));
});

test('stored rosters are wiped when the coach role is gone', async () => {
  const { backend, device } = renderSession();
  await waitForStoredRoster(device);

  backend.store.account = createMemoryBackend('member').store.account;
  act(() => device.emitReconnect());

  await waitFor(() => expect(device.readStoredCache()).not.toContain('Ben Okafor'));
});

test('signing out warns about a check-in that has not synced', async () => {
  const { backend } = renderSession();
  backend.functions.checkIn = () => {
    throw createOfflineError();
  };
  await pressControl(/Ben Okafor/, 'checkbox');

  await pressControl('Profile');
  await pressControl('Sign out');

  expect(await screen.findByText(/Not synced yet: 1 roster change/)).toBeOnTheScreen();
});

test('the picker switches between today’s practices', async () => {
  const backend = createMemoryBackend('coach');
  const { practices } = backend.store;
  practices.push({ ...practices[0], id: createId(40), title: 'Hill clinic' });
  renderSession({ backend });

  await pressControl(/Switch/);
  await fireEventAsync.press(await screen.findByRole('button', { name: '18:00 Hill clinic' }));

  expect(await screen.findByRole('button', { name: /^Hill clinic/ })).toBeOnTheScreen();
});

test('returning to the app in the evening selects the evening’s practice', async () => {
  const backend = createMemoryBackend('coach');
  const { practices, now } = backend.store;
  practices.push({ ...practices[0], id: createId(40), title: 'Morning run', startsAt: now });
  jest.mocked(AppState.addEventListener).mockClear();
  renderSession({ backend });
  await screen.findByRole('button', { name: /^Morning run/ });
  backend.isOffline = true;

  jest.setSystemTime(Date.now() + 9 * millisecondsInHour);
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });

  expect(await screen.findByRole('button', { name: /^Track night/ })).toBeOnTheScreen();
});

test('a practice that runs past midnight stays on the Coach tab', async () => {
  const backend = createMemoryBackend('coach');
  backend.store.practices[0].durationMin = 7 * 60;
  const { device } = renderSession({ backend });
  await waitForStoredRoster(device);
  screen.unmount();

  jest.setSystemTime(Date.now() + 15.5 * millisecondsInHour);
  backend.isOffline = true;
  renderSession({ backend, device });

  expect(await screen.findByRole('button', { name: 'Everyone back' })).toBeOnTheScreen();
});

test('a past practice opens for correction', async () => {
  const backend = createMemoryBackend('coach');
  backend.store.practices[0].date = '2027-03-02';
  renderSession({ backend });

  await pressControl(/Past practices/);
  await pressControl(/Track night/);

  expect(await screen.findByRole('checkbox', { name: /Ben Okafor/ })).toBeOnTheScreen();
});

test('tapping the last runner out says that everyone is back', async () => {
  renderSession();
  await pressControl(/Ben Okafor/, 'checkbox');

  await pressControl('Everyone back');
  await screen.findByText('1 still out');
  await pressControl(/Ben Okafor/, 'checkbox');

  expect(await screen.findByText('Everyone is back.')).toBeOnTheScreen();
});

test('a runner is moved to another group by tapping', async () => {
  renderSession();
  await pressControl('Pace groups');
  await pressControl('Suggest groups');

  await pressControl(/^Ben Okafor/);
  await pressControl(/^Group 2/);

  expect(await screen.findByText('2 runners · 5K 20:00–25:00')).toBeOnTheScreen();
});

test('suggesting asks before it replaces groups', async () => {
  renderSession();
  await pressControl('Pace groups');
  await pressControl('Add group');
  await fillField('Group name', 'Walkers');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Walkers' });

  await pressControl('Suggest groups');

  expect(await screen.findByText('Replace these groups?')).toBeOnTheScreen();
});

test('the track sheet shows a group’s time per rep and per lap', async () => {
  renderSession();

  await pressControl('Track sheet');
  await pressControl('Suggest groups');

  // 3 km and 400 m at the tempo pace of a 25:00 runner, which is 5:30 a kilometer.
  expect(await screen.findByText('16:30')).toBeOnTheScreen();
  expect(screen.getByText('2:12')).toBeOnTheScreen();
});
