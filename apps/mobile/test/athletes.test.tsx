import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryBackend } from './memory-backend';
import { createId } from './memory-backend/store';
import { fillField, pressControl, renderApp } from './support/render-app';

const ATHLETE_ID = createId(3);
const PRACTICE_ID = createId(4);

async function layOutChart() {
  const layout = { width: 320, height: 180 };
  fireEvent(await screen.findByTestId('chart'), 'layout', { nativeEvent: { layout } });
}

async function createBackendWithResults() {
  const backend = createMemoryBackend();
  const fields = { athleteId: ATHLETE_ID, distance: '5k' };
  await backend.call('addResult', { ...fields, timeSec: 1560, date: '2027-01-09' });
  await backend.call('addResult', { ...fields, timeSec: 1510, date: '2027-02-13' });
  return backend;
}

test('the race time editor reads the same digits by the chosen distance', async () => {
  renderApp({ path: `athletes/${ATHLETE_ID}/race-time` });

  await fillField('Time', '450');
  await pressControl('Marathon', 'radio');

  expect(await screen.findByText('4 hours 50 minutes')).toBeOnTheScreen();
});

test('the race time editor refuses an 8:00 marathon and keeps the text', async () => {
  renderApp({ path: `athletes/${ATHLETE_ID}/race-time` });

  await pressControl('Marathon', 'radio');
  await fillField('Time', '8:00');
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/world record/);
  expect(screen.getByLabelText('Time')).toHaveDisplayValue('8:00');
});

test('the progress chart has faster times at the top of its axis', async () => {
  renderApp({ path: `athletes/${ATHLETE_ID}`, backend: await createBackendWithResults() });

  await layOutChart();

  const chart = screen.getByRole('img', { name: 'Progress chart of 2 results' });
  await waitFor(() => expect(chart).toHaveTextContent(/25:00.*25:30.*26:00.*26:30/));
});

test('deleting a result returns to a history without it', async () => {
  renderApp({ path: `athletes/${ATHLETE_ID}`, backend: await createBackendWithResults() });

  await pressControl(/5K in 25:10/);
  await pressControl('Delete result');
  await pressControl('Delete result');

  expect(await screen.findByRole('img', { name: 'Progress chart of 1 result' })).toBeOnTheScreen();
});

test('the end of the attended practices loads the next page', async () => {
  const backend = createMemoryBackend();
  const [practice] = backend.store.practices;
  const pages = [
    { practices: [practice], nextCursor: '1' },
    { practices: [{ ...practice, id: createId(690), title: 'Hill clinic' }], nextCursor: null },
  ];
  backend.functions.listAttendedPractices = ({ cursor }) => pages[Number(cursor ?? 0)];
  renderApp({ path: `athletes/${ATHLETE_ID}/practices`, backend });

  fireEvent(await screen.findByText('Track night'), 'endReached');

  expect(await screen.findByText('Hill clinic')).toBeOnTheScreen();
});

test('unsaved time trial times survive a restart offline', async () => {
  const path = `practices/${PRACTICE_ID}/time-trial`;
  const { backend, device } = renderApp({ path, backend: createMemoryBackend('coach') });
  await fillField('Time for Ben Okafor', '1958');
  await waitFor(() => expect(device.readStoredCache()).toContain('"1958"'));
  screen.unmount();

  backend.isOffline = true;
  renderApp({ path, backend, device });

  expect(await screen.findByLabelText('Time for Ben Okafor')).toHaveDisplayValue('1958');
});

test('the attendance chart’s axis reaches the busiest week', async () => {
  renderApp({ path: 'coach/reports', backend: createMemoryBackend('coach') });

  await layOutChart();

  const chart = screen.getByRole('img', { name: 'Chart of check-ins by week' });
  await waitFor(() => expect(chart).toHaveTextContent(/^86420/));
});

test('a coach exports the table and the range on screen', async () => {
  const { device } = renderApp({ path: 'coach/reports', backend: createMemoryBackend('coach') });

  await pressControl(/Last 12 weeks/);
  await pressControl('Last 4 weeks', 'radio');
  await pressControl('PRs', 'tab');
  await pressControl('Export CSV');

  await waitFor(() =>
    expect(device.exportedFiles).toMatchObject([{ name: 'records-2027-02-15-to-2027-03-09.csv' }]),
  );
});

test('a parent on the youth plan adds a first child from Home', async () => {
  const backend = createMemoryBackend();
  backend.store.account.membership.plan = 'youth';
  renderApp({ backend });

  await pressControl('Add child');
  await fillField('Name', 'Mia Ruiz');
  await fillField('Birth date', '2016-05-04');
  await fillField('Emergency phone', '212 555 0100');
  await pressControl('I agree to the consent text', 'checkbox');
  await pressControl('Save');

  await waitFor(() => expect(backend.store.account.athletes[1]?.name).toBe('Mia Ruiz'));
});

test('an invited guardian accepts from Home and sees the child in Family', async () => {
  const backend = createMemoryBackend();
  await backend.call('confirmGuardian', {});
  renderApp({ backend });

  await pressControl('Answer');
  await fillField('Your phone', '212 555 0177');
  await pressControl('I agree to the consent text', 'checkbox');
  await pressControl('Accept');

  expect(await screen.findByRole('button', { name: /Noor Aziz/ })).toHaveTextContent(/Age 11/);
});

test('an adult’s emergency phone shows in Profile once saved', async () => {
  renderApp({ path: 'profile' });

  await pressControl(/Emergency phone/);
  await fillField('Emergency phone', '+44 20 7946 0958');
  await pressControl('Save');

  expect(await screen.findByText('+44 20 7946 0958')).toBeOnTheScreen();
});
