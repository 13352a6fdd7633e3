import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryBackend } from './memory-backend';
import { PARENT_ID } from './memory-backend/members';
import { fillField, pressControl, renderApp } from './support/render-app';

function renderAsAdmin(path: string) {
  return renderApp({ path, backend: createMemoryBackend('admin') });
}

function renderImport(sizeBytes = 100) {
  const app = renderAsAdmin('admin/import');
  app.device.pickFile.mockResolvedValue({
    name: 'members.csv',
    sizeBytes,
    readBase64: async () => '',
  });
  return app;
}

describe('the member list', () => {
  test('a search narrows the list', async () => {
    renderAsAdmin('admin/members');

    await fillField('Search by name or email', 'zoe oneil');

    expect(await screen.findByText('Zoë O’Neil')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Pat Lund')).toBeNull());
  });

  test('a filter shows the unclaimed', async () => {
    renderAsAdmin('admin/members');

    await pressControl('Unclaimed · 1', 'radio');

    await waitFor(() => expect(screen.queryByText('Pat Lund')).toBeNull());
    expect(await screen.findByText('Zoë O’Neil')).toBeOnTheScreen();
  });

  test('the unclaimed are invited after a confirmation', async () => {
    renderAsAdmin('admin/members');

    await pressControl('Invite the unclaimed');
    await pressControl('Email 1 person');

    expect(await screen.findByText(/Unclaimed, invited Tue 9 Mar/)).toBeOnTheScreen();
  });

  test('the export goes to the share sheet', async () => {
    const { device } = renderAsAdmin('admin/members');

    await pressControl('Export');

    await waitFor(() => expect(device.exportedFiles).toMatchObject([{ mimeType: 'text/csv' }]));
  });
});

describe('one member', () => {
  test('adding a person opens their screen', async () => {
    renderAsAdmin('admin/members/new');

    await fillField('Name', 'Kim Abara');
    await fillField('Email', 'kim@example.com');
    await pressControl('Add to the club');

    expect(await screen.findByRole('heading', { name: 'Kim Abara' })).toBeOnTheScreen();
  });

  test('a role changes after a confirmation', async () => {
    renderAsAdmin(`admin/members/${PARENT_ID}`);

    await pressControl('Coach', 'radio');
    await pressControl('Change to Coach');

    expect(await screen.findByRole('radio', { name: 'Coach', checked: true })).toBeOnTheScreen();
  });

  test('a corrected name shows after the save', async () => {
    renderAsAdmin(`admin/members/${PARENT_ID}`);

    await pressControl(/Name on the club list/);
    await fillField('Name on the club list', 'Patricia Lund');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Patricia Lund' })).toBeOnTheScreen();
  });

  test('a new email that differs from its repetition is not sent', async () => {
    renderAsAdmin(`admin/members/${PARENT_ID}/email`);

    await fillField('New email', 'new@example.com');
    await fillField('Type it again', 'mew@example.com');
    await pressControl('Change email');

    expect(await screen.findByRole('alert')).toHaveTextContent('The two addresses don’t match');
  });

  test('the removal’s confirmation names the child who goes too', async () => {
    renderAsAdmin(`admin/members/${PARENT_ID}`);

    await pressControl('Remove from the club');

    expect(await screen.findByText(/Mia Lund’s profile/)).toBeOnTheScreen();
  });
});

test('the change log says who changed what', async () => {
  renderAsAdmin('admin/log');

  expect(await screen.findByRole('button', { name: /Pat Lund/ })).toHaveTextContent(
    /Role changed from Coach to Member By Ana Ruiz/,
  );
});

test('the setup checklist on Home can be hidden', async () => {
  const backend = createMemoryBackend('admin');
  backend.store.account.club.contactEmail = null;
  renderApp({ backend });

  await pressControl('Hide this list');

  await waitFor(() => expect(screen.queryByText('Set up your club')).toBeNull());
});

describe('the import', () => {
  test('is disabled while a question is open', async () => {
    renderImport();

    await pressControl('Choose a file');

    expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
    expect(screen.getByText('Answer the questions above first.')).toBeOnTheScreen();
  });

  test('adds the previewed rows', async () => {
    renderImport();

    await pressControl('Choose a file');
    await pressControl('Youth', 'radio');
    await pressControl('Import 1 member');

    expect(await screen.findByText('1 member added')).toBeOnTheScreen();
  });

  test('lets the admin choose another column', async () => {
    renderImport();

    await pressControl('Choose a file');
    await pressControl('Full name: Runner');
    await pressControl(/Parent/, 'radio');

    expect(await screen.findByRole('button', { name: 'Full name: Parent' })).toBeOnTheScreen();
  });

  test('keeps the file and the answers through an outage', async () => {
    const { backend } = renderImport();
    await pressControl('Choose a file');
    await screen.findByText('1 question first');

    backend.isOffline = true;
    await pressControl('Youth', 'radio');
    await screen.findByText(/You're offline/);
    backend.isOffline = false;
    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Import 1 member' })).toBeEnabled();
  });

  test('refuses a file over 10 MB before uploading it', async () => {
    const { device } = renderImport(11 * 1024 * 1024);

    await pressControl('Choose a file');

    await waitFor(() => expect(device.toasts[0].message).toContain('over 10 MB'));
  });
});
