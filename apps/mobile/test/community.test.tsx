import { createOfflineError } from '@runclub/contract/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createMemoryBackend } from './memory-backend';
import { addContent, OTHER_AUTHOR } from './memory-backend/content';
import { createId } from './memory-backend/store';
import { fillField, pressControl, renderApp } from './support/render-app';

const PRACTICE_ID = createId(4);
const CHAT_PATH = `practices/${PRACTICE_ID}/chat`;
const POST_LABEL = 'Share with Riverside Runners';

async function composePostWithPhotos() {
  const app = renderApp({ path: 'wall/new' });
  app.backend.upload.mockImplementation(async () => ({
    id: createId(app.backend.upload.mock.calls.length),
  }));
  await fillField(POST_LABEL, 'Race day');
  await pressControl('Add photos');
  await screen.findByRole('button', { name: 'Remove photo 2' });
  return app;
}

function listUploadedUris(backend) {
  return backend.upload.mock.calls.map(([upload]) => upload.content.uri);
}

function renderQueue() {
  const backend = createMemoryBackend('coach');
  addContent(backend.store, {
    type: 'post',
    author: OTHER_AUTHOR,
    text: 'Buy now',
    reasons: ['Spam'],
  });
  renderApp({ path: 'coach/moderation', backend });
}

test('posted photos are shrunk before upload, and open in the viewer', async () => {
  const { backend } = await composePostWithPhotos();

  await pressControl('Post');
  await pressControl('View photo 1 of 2');
  await pressControl('Next photo');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(listUploadedUris(backend)).toEqual(['file:///first-1600.jpg', 'file:///second-1600.jpg']);
});

test('the composer shows the progress across all photos', async () => {
  const { backend } = await composePostWithPhotos();
  backend.upload.mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.5)));

  await pressControl('Post');

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading photos' }),
  ).toHaveAccessibilityValue({ now: 25 });
});

test('Retry uploads only the photo that failed', async () => {
  const { backend } = await composePostWithPhotos();
  backend.upload
    .mockResolvedValueOnce({ id: createId(1) })
    .mockRejectedValueOnce(createOfflineError());

  await pressControl('Post');
  await pressControl('Retry');

  expect(await screen.findByText('Race day')).toBeOnTheScreen();
  expect(listUploadedUris(backend).slice(2)).toEqual(['file:///second-1600.jpg']);
});

test('a draft that is closed during its upload is not posted', async () => {
  const { backend } = await composePostWithPhotos();
  const createPost = jest.spyOn(backend.functions, 'createPost');
  let finishUpload;
  backend.upload.mockReturnValueOnce(new Promise((resolve) => (finishUpload = resolve)));
  await pressControl('Post');
  await screen.findByRole('progressbar', { name: 'Uploading photos' });

  screen.unmount();
  finishUpload({ id: createId(1) });
  await jest.advanceTimersByTimeAsync(1000);

  expect(createPost).not.toHaveBeenCalled();
});

test('denied photo access replaces the attach button with a link to Settings', async () => {
  const { device } = renderApp({ path: 'wall/new' });
  await screen.findByRole('button', { name: 'Add photos' });
  device.photos.isDenied = true;

  await pressControl('Add photos');
  await pressControl('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('a post that is too long shows the limit and keeps the text', async () => {
  renderApp({ path: 'wall/new' });

  await fillField(POST_LABEL, 'x'.repeat(2001));
  await pressControl('Post');

  expect(await screen.findByRole('alert')).toHaveTextContent(/at most 2,000 characters/);
  expect(screen.getByLabelText(POST_LABEL)).toHaveDisplayValue('x'.repeat(2001));
});

test('the rules and the club’s address are one tap from the composer', async () => {
  renderApp({ path: 'wall/new' });
  await pressControl('Community rules');
  expect(await screen.findByText('hello@example.com')).toBeOnTheScreen();
});

test('a link in a post opens without the punctuation after it', async () => {
  const { backend } = renderApp({ path: 'community' });
  addContent(backend.store, { type: 'post', text: 'Enter now (https://example.com/race?id=5).' });
  jest.mocked(Linking.openURL).mockResolvedValue(true);

  await pressControl(/example.com/, 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/race?id=5');
});

test('a member comments on a post', async () => {
  renderApp({ path: 'community' });

  await pressControl('Comment');
  await fillField('Add a comment', 'I am');
  await pressControl('Send');

  expect(await screen.findByText('I am')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(''));
});

test('a member reports a chat message', async () => {
  const { backend, device } = renderApp({ path: CHAT_PATH });

  await pressControl('Options for Bo Berg’s message');
  // The menu navigates once its promise resolves, which only an asynchronous act covers.
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Report' })));
  await pressControl('Spam', 'radio');
  await pressControl('Send report');

  await screen.findByText('Running late');
  expect(device.toasts).toEqual([{ kind: 'success', message: 'Report sent to the coaches' }]);
  expect(backend.functions.getModerationQueue({}).items).toMatchObject([
    { type: 'message', reasons: ['Spam'] },
  ]);
});

test('a chat stops polling while another screen covers it', async () => {
  const { backend } = renderApp({ path: CHAT_PATH });
  await pressControl('Details');
  await screen.findByText('Riverside Stadium');
  const poll = jest.spyOn(backend.functions, 'messages');

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(poll).not.toHaveBeenCalled();
});

test('an unreachable chat says so and keeps its messages', async () => {
  const { backend } = renderApp({ path: CHAT_PATH });
  await screen.findByText('Running late');

  backend.isOffline = true;

  expect(await screen.findByText('Chat unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Running late')).toBeOnTheScreen();
});

test('a suspended user gets no message box', async () => {
  const backend = createMemoryBackend();
  backend.store.account.permissions.writeChat = false;
  renderApp({ path: CHAT_PATH, backend });

  expect(await screen.findByText(/you can read but not post/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a post that a coach hides moves to the hidden list', async () => {
  renderQueue();

  await pressControl('Hide');
  await screen.findByText(/^Nothing to review/);
  await pressControl('Hidden', 'tab');

  expect(await screen.findByText('Buy now')).toBeOnTheScreen();
});

test('a suspension needs a reason', async () => {
  renderQueue();

  await pressControl('Suspend user');
  await pressControl('Suspend');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a reason');
});
