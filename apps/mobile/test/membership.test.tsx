import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryBackend } from './memory-backend';
import { METHOD_UPDATE_URL, PAYMENT_URL } from './memory-backend/billing';
import { createId } from './memory-backend/store';
import { fillField, pressControl, renderApp } from './support/render-app';

function renderMember(path: string, membership = {}) {
  const backend = createMemoryBackend();
  Object.assign(backend.store.account.membership, membership);
  return renderApp({ path, backend });
}

function renderAdmin(path: string) {
  return renderApp({ path, backend: createMemoryBackend('admin') });
}

test('the past-due banner on Home leads to the payment page', async () => {
  const { device } = renderMember('', { status: 'pastDue' });

  await pressControl('Pay');
  await pressControl('Pay $30.00');

  await waitFor(() => expect(device.openWebPage).toHaveBeenCalledWith(PAYMENT_URL));
});

test('the new status shows once the in-app browser closes', async () => {
  const { backend, device } = renderMember('membership', { plan: 'trial', status: 'trial' });
  device.openWebPage.mockImplementation(async () => {
    Object.assign(backend.store.account.membership, { plan: 'youth', status: 'active' });
  });

  await pressControl(/Youth/, 'radio');
  await pressControl('Pay $15.00');

  expect(await screen.findByText('Youth plan')).toBeOnTheScreen();
});

test('Pay says when payment is unavailable', async () => {
  const { backend } = renderMember('membership');
  const message = 'Payment is unavailable, try later';
  backend.refuseCalls('createPayment', { code: 'paymentUnavailable', message });

  await pressControl('Pay $30.00');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('Update payment opens its own page', async () => {
  const { device } = renderMember('membership');
  await pressControl(/Update payment/);
  await waitFor(() => expect(device.openWebPage).toHaveBeenCalledWith(METHOD_UPDATE_URL));
});

test('a pending pause can be undone', async () => {
  renderMember('membership', { renewsOn: '2027-04-09' });

  await pressControl('Pause membership');
  await pressControl('Pause membership');
  await screen.findByText('Pauses on');
  await pressControl('Undo');

  expect(await screen.findByText('Renews on')).toBeOnTheScreen();
});

test('prices are not saved if the admin declines to make members due', async () => {
  const { backend } = renderAdmin('admin/prices');
  backend.functions.previewPrices = () => ({ dueCount: 3, chargeCount: 0 });
  backend.functions.setPrices = jest.fn();

  await fillField('Full price in USD', '35');
  await pressControl('Save');
  await screen.findByText('This makes 3 members due');
  await pressControl('Not now');

  await screen.findByRole('button', { name: 'Save', busy: false });
  expect(backend.functions.setPrices).not.toHaveBeenCalled();
});

test('choosing the trial plan grants a running trial', async () => {
  const { backend } = renderAdmin(`admin/members/${createId(1)}/membership`);

  await pressControl('Trial', 'radio');
  await pressControl('Save');

  await waitFor(() => expect(backend.store.account.membership.status).toBe('trial'));
});

test('a recorded payment defaults to the chosen plan’s price', async () => {
  const { backend } = renderAdmin(`admin/members/${createId(1)}/payment`);

  await pressControl('Youth', 'radio');
  await pressControl('Record payment');

  await waitFor(() =>
    expect(backend.functions.getBilling({}).payments).toMatchObject([{ amount: 1500 }]),
  );
});

test('the data download is handed to the device', async () => {
  const { device } = renderMember('profile/privacy');
  await pressControl('Download my data');
  await waitFor(() => expect(device.exportedFiles).toMatchObject([{ name: 'my-data.json' }]));
});

test('deleting the account signs out on this device', async () => {
  const { device } = renderMember('profile/privacy');

  await pressControl('Delete account');
  await pressControl('Delete my account');

  expect(await screen.findByRole('button', { name: 'Claim account' })).toBeOnTheScreen();
  expect(device.secureStorage.items.size).toBe(0);
});
