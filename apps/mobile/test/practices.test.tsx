import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createMemoryBackend } from './memory-backend';
import { createId } from './memory-backend/store';
import { createMemoryDevice } from './support/memory-device';
import { PUSH_TOKEN } from './support/memory-push';
import { fillField, pressControl, renderApp } from './support/render-app';

const PRACTICE_ID = createId(4);
const PRACTICE_PATH = `practices/${PRACTICE_ID}`;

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
  await waitFor(() => expect(device.readStoredCache()).toContain('Track night'));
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

describe('practice detail', () => {
  test('books one of two children with a toggle', async () => {
    const backend = createMemoryBackend();
    const { account, practices } = backend.store;
    const child = { ...account.athletes[0], kind: 'youth' as const };
    account.athletes.push(
      { ...child, id: createId(20), name: 'Mia Ruiz' },
      { ...child, id: createId(21), name: 'Leo Ruiz' },
    );
    practices[0].program = 'youth';
    renderApp({ path: PRACTICE_PATH, backend });

    fireEvent(await screen.findByLabelText('Mia Ruiz'), 'valueChange', true);

    expect(await screen.findByText('Booked')).toBeOnTheScreen();
    expect(practices[0].bookedAthleteIds).toEqual([createId(20)]);
  });

  test('offers the waitlist when the practice is full', async () => {
    const { backend } = renderApp({ path: PRACTICE_PATH });
    backend.refuseCalls('book', { code: 'practiceFull', message: 'Practice full' });

    await pressControl('Book');
    await pressControl('Join waitlist');

    expect(await screen.findByText('No. 1 on the waitlist')).toBeOnTheScreen();
  });

  test('books the series', async () => {
    const backend = createMemoryBackend();
    const { practices } = backend.store;
    practices.push({ ...practices[0], id: createId(20), date: '2027-03-16', bookedAthleteIds: [] });
    renderApp({ path: PRACTICE_PATH, backend });

    await pressControl(/Book the series/);

    expect(await screen.findByText('2 of 2 booked')).toBeOnTheScreen();
  });

  test('opens the place in the platform’s maps app', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    renderApp({ path: PRACTICE_PATH });

    await pressControl(/Open in maps/);

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?q=Riverside%20Stadium',
        android: 'geo:0,0?q=Riverside%20Stadium',
      }),
    );
  });
});

test('Subscribe hands the feed to the platform’s calendar', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  renderApp({ path: 'profile/calendar' });

  await pressControl('Subscribe');

  const expectedUrl = Platform.select({
    ios: /^webcal:\/\/.*\.ics$/,
    android: /^https:\/\/calendar\.google\.com\/.*cid=webcal%3A.*\.ics$/,
  });
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(expectedUrl));
});

describe('push', () => {
  const PUSH_DATA = { noticeId: createId(800), path: `/${PRACTICE_PATH}` };

  test.each([
    ['granted', PUSH_TOKEN],
    ['denied', null],
  ] as const)('that is %s registers the token %s', async (permission, token) => {
    const device = createMemoryDevice();
    device.push.permission = permission;
    const { backend } = renderApp({ device });

    await waitFor(() => expect(backend.functions.setPushToken).toHaveBeenCalledWith({ token }));
  });

  test('registration that failed is repeated after a reconnect', async () => {
    const device = createMemoryDevice();
    const getToken = jest
      .spyOn(device.push, 'getToken')
      .mockRejectedValueOnce(new Error('offline'));
    const { backend } = renderApp({ device });
    await waitFor(() => expect(getToken).toHaveBeenCalled());

    act(() => device.emitReconnect());

    await waitFor(() => expect(backend.functions.setPushToken).toHaveBeenCalledTimes(1));
  });

  test('registration is not repeated after a booking', async () => {
    const { backend } = renderApp({ path: PRACTICE_PATH });

    await pressControl('Book');
    await screen.findByText('You have a spot.');

    expect(backend.functions.setPushToken).toHaveBeenCalledTimes(1);
  });

  test('that launched the app opens its screen', async () => {
    const device = createMemoryDevice();
    device.push.launchPush = PUSH_DATA;
    renderApp({ device });

    expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
  });

  test('that is tapped while the app runs opens its screen', async () => {
    const { device } = renderApp();
    await screen.findByRole('button', { name: 'Notifications, 1 new' });

    act(() => device.push.listeners.onOpen(PUSH_DATA));

    expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
  });

  test('for a screen that this build lacks opens the list', async () => {
    const device = createMemoryDevice();
    device.push.launchPush = { ...PUSH_DATA, path: '/unknown/screen' };
    renderApp({ device });

    expect(await screen.findByText('Practice coming up')).toBeOnTheScreen();
  });

  test('that is denied is replaced by a banner', async () => {
    const device = createMemoryDevice();
    device.push.permission = 'denied';
    const { backend } = renderApp({ device });
    await screen.findByRole('button', { name: 'Notifications, 1 new' });

    const [banner] = (await backend.call('listNotices', {})).notices;
    backend.functions.getUnreadNotices = () => ({ unreadCount: 1, banner });
    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(await screen.findByText('Practice coming up')).toBeOnTheScreen();
  });
});

test('a listed notice opens its screen', async () => {
  renderApp();

  await pressControl('Notifications, 1 new');
  await pressControl(/Practice coming up/);

  expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
});

test('a member mutes one kind of notice', async () => {
  const { backend } = renderApp({ path: 'profile/notifications' });

  fireEvent(await screen.findByLabelText('Practice chat'), 'valueChange', false);

  await waitFor(() =>
    expect(backend.functions.getNoticeSettings({})).toEqual({
      isEnabled: true,
      mutedKinds: ['chat'],
    }),
  );
});

test('a coach’s announcement shows on Home', async () => {
  renderApp({ path: 'coach/announce', backend: createMemoryBackend('coach') });

  await fillField('Message', 'Bring a light');
  await pressControl('Send');

  expect(await screen.findByText('Bring a light')).toBeOnTheScreen();
});

test('Home shows earlier announcements after a tap on the latest', async () => {
  const backend = createMemoryBackend();
  backend.functions.createAnnouncement({ text: 'Singlets have arrived' });
  backend.functions.createAnnouncement({ text: 'Bring a light' });
  renderApp({ backend });
  await screen.findByText('Bring a light');
  expect(screen.queryByText('Singlets have arrived')).not.toBeOnTheScreen();

  await pressControl(/Bring a light/);

  expect(await screen.findByText('Singlets have arrived')).toBeOnTheScreen();
});
