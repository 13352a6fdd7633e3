import { MAX_VIDEO_BYTES } from '@runclub/domain/library';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { createMemoryBackend } from './memory-backend';
import { createId } from './memory-backend/store';
import { fillField, pressControl, renderApp } from './support/render-app';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

function createLibraryBackend(role = 'member') {
  const backend = createMemoryBackend(role);
  backend.functions.addStarterSet({});
  return backend;
}

describe('week workouts', () => {
  test('ask for a race time and show effort words without one', async () => {
    renderApp({ path: 'training' });
    expect(await screen.findByText('Tempo · Steady, short sentences')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add race time' })).toBeOnTheScreen();
  });

  test('never ask a parent on the youth plan for their own race time', async () => {
    const backend = createMemoryBackend();
    backend.store.account.membership.plan = 'youth';
    renderApp({ path: 'training', backend });

    await screen.findByText('Long tempo');
    expect(screen.queryByText('Add race time')).not.toBeOnTheScreen();
  });

  test('are those of the selected athlete’s program', async () => {
    const backend = createMemoryBackend();
    const { account, workouts } = backend.store;
    account.athletes.push({
      ...account.athletes[0],
      id: createId(900),
      kind: 'youth',
      name: 'Mia',
    });
    workouts.push({ ...workouts[0], id: createId(901), title: 'Relays', program: 'youth' });
    workouts[0].program = 'adult';
    renderApp({ path: 'training', backend });

    await pressControl(/Mia/, 'radio');

    expect(await screen.findByText('Relays')).toBeOnTheScreen();
    expect(screen.queryByText('Long tempo')).not.toBeOnTheScreen();
  });

  test('lead back to this week from the week in a link', async () => {
    renderApp({ path: 'training?week=2027-04-05' });
    await pressControl(/5 Apr – 11 Apr/);
    expect(await screen.findByText('Long tempo')).toBeOnTheScreen();
  });

  test('hand a FIT file to the share sheet', async () => {
    const { device } = renderApp({ path: 'training' });
    await pressControl('Send to watch');
    await waitFor(() =>
      expect(device.exportedFiles).toMatchObject([{ mimeType: 'application/vnd.ant.fit' }]),
    );
  });
});

describe('the planner', () => {
  test('copies last week', async () => {
    renderApp({ path: 'coach/workouts?week=2027-03-15', backend: createMemoryBackend('coach') });
    await pressControl('Copy last week');
    expect(await screen.findByText('Long tempo')).toBeOnTheScreen();
  });

  test('keeps a duplicate whose original is deleted', async () => {
    const { backend } = renderApp({
      path: 'coach/workouts',
      backend: createMemoryBackend('coach'),
    });
    await pressControl('Duplicate Long tempo');
    await fillField('Title', 'Variation');
    await pressControl('Save workout');

    await pressControl('Delete Long tempo');
    await pressControl('Delete workout');

    await waitFor(() => expect(backend.store.workouts).toMatchObject([{ title: 'Variation' }]));
  });
});

describe('the workout builder', () => {
  async function openFirstStep() {
    const { backend } = renderApp({
      path: 'coach/workouts',
      backend: createMemoryBackend('coach'),
    });
    await pressControl('Edit Long tempo');
    await pressControl(/10 min warm-up/);
    return backend;
  }

  async function saveWorkout() {
    await waitFor(() => expect(screen.queryByText(/^Edit step/)).not.toBeOnTheScreen());
    await pressControl('Save workout');
    await screen.findByRole('button', { name: 'New workout' });
  }

  test('moves a step by tapping', async () => {
    const { store } = await openFirstStep();
    await pressControl('Move down');
    await pressControl('Done');
    await saveWorkout();
    expect(store.workouts[0].steps.map(({ type }) => type)).toEqual(['run', 'warmup']);
  });

  test('releases a grabbed step when the swipe turns into a scroll', async () => {
    renderApp({ path: 'coach/workouts', backend: createMemoryBackend('coach') });
    await pressControl('Edit Long tempo');
    const [handle] = await screen.findAllByTestId('drag-handle', { includeHiddenElements: true });

    fireEvent(handle, 'responderGrant');
    fireEvent(screen.getByText('Steps'), 'scrollBeginDrag');

    await pressControl(/10 min warm-up/);
    expect(await screen.findByText('Edit step 1 of 2')).toBeOnTheScreen();
  });

  test('reads a decimal comma', async () => {
    const { store } = await openFirstStep();
    await fillField('Distance or time', '1,5');
    await pressControl('km', 'radio');
    await pressControl('Done');
    await saveWorkout();
    expect(store.workouts[0].steps[0]).toMatchObject({ distanceM: 1500, durationSec: null });
  });

  test('keeps a typed length when the step’s type changes', async () => {
    await openFirstStep();
    await fillField('Distance or time', '15');
    await pressControl('Cool-down', 'radio');
    await pressControl('Close');
    expect(await screen.findByRole('button', { name: /15 min cool-down/ })).toBeOnTheScreen();
  });

  test('refuses a step of no length', async () => {
    await openFirstStep();
    await fillField('Distance or time', '0');
    await pressControl('Done');
    expect(await screen.findByText(/^Enter a length of up to/)).toBeOnTheScreen();
  });

  test('keeps what was typed when the sheet is dismissed', async () => {
    await openFirstStep();
    await fillField('Distance or time', '15');
    await pressControl('Close');
    expect(await screen.findByRole('button', { name: /15 min warm-up/ })).toBeOnTheScreen();
  });
});

describe('an exercise’s video', () => {
  async function openVideo() {
    const listeners = new Set();
    const player = {
      play: jest.fn(),
      addListener(_, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      emitStatus: (status) => act(() => listeners.forEach((listener) => listener({ status }))),
    };
    jest.mocked(useVideoPlayer).mockReturnValue(player);

    renderApp({ path: 'training?view=library', backend: createLibraryBackend() });
    await pressControl(/Leg day/);
    await pressControl('Play video: Squat');
    await waitFor(() => expect(listeners.size).toBeGreaterThan(0));
    return player;
  }

  test('starts once, however often it becomes ready', async () => {
    const player = await openVideo();
    player.emitStatus('readyToPlay');
    player.emitStatus('readyToPlay');
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test('offers a retry when it fails', async () => {
    const player = await openVideo();
    player.emitStatus('error');
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('uploading a video', () => {
  async function pickVideo(sizeBytes: number) {
    const { backend, device } = renderApp({
      path: 'library/routines/new',
      backend: createMemoryBackend('coach'),
    });
    device.pickFile.mockResolvedValue({ sizeBytes, content: { uri: 'file:///drill.mp4' } });
    backend.upload.mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.4)));
    await pressControl('Add exercise');
    const uploadButton = await screen.findByRole('button', { name: 'Upload video' });
    await act(async () => fireEvent.press(uploadButton));
    return backend;
  }

  test('shows its progress', async () => {
    await pickVideo(MAX_VIDEO_BYTES);
    expect(await screen.findByText('Uploading… 40%')).toBeOnTheScreen();
  });

  test('sends nothing when the file is over the limit', async () => {
    const backend = await pickVideo(MAX_VIDEO_BYTES + 1);
    await screen.findByText(/^This video is over 50 MB/);
    expect(backend.upload).not.toHaveBeenCalled();
  });
});

test('marking a plan’s session on Home shows the next one', async () => {
  const backend = createLibraryBackend();
  const [plan] = backend.functions.listLibrary({}).plans;
  backend.functions.startPlan({ itemId: plan.id, athleteId: backend.store.account.athletes[0].id });
  renderApp({ backend });

  await pressControl('Mark done: Short run');

  expect(await screen.findByText('Spring base · Week 2')).toBeOnTheScreen();
});

test('a mark that cannot be sent is taken back', async () => {
  const { backend, device } = renderApp({
    path: 'training?view=library&category=plan',
    backend: createLibraryBackend(),
  });
  await pressControl(/Spring base/);
  await pressControl('Start plan');
  await screen.findByText('0 of 2 done');

  backend.isOffline = true;
  await pressControl('Mark done: Long run');

  await waitFor(() => expect(device.toasts.at(-1).kind).toBe('error'));
  expect(await screen.findByRole('button', { name: 'Mark done: Long run' })).toBeOnTheScreen();
});

test('a plan’s routine session takes the routine’s title', async () => {
  renderApp({ path: 'library/plans/new', backend: createLibraryBackend('coach') });
  await pressControl('Add session to week 1');
  await pressControl('Routine', 'radio');
  expect(await screen.findByDisplayValue('Leg day')).toBeOnTheScreen();
});

test('a renamed and moved session keeps its id, to which ticks refer', async () => {
  const backend = createLibraryBackend('coach');
  const getPlan = () => backend.functions.listLibrary({}).plans[0];
  const { id } = getPlan().weeks[0].sessions[0];
  renderApp({ path: `library/plans/${getPlan().id}`, backend });

  await pressControl('Edit');
  await pressControl(/Short run/);
  await fillField('Session title', 'Strides');
  await pressControl('Move down');
  await pressControl('Done');
  await screen.findByText('Strides');
  await pressControl('Save plan');
  await screen.findByRole('button', { name: 'Edit' });

  expect(getPlan().weeks[1].sessions[0]).toMatchObject({ id, title: 'Strides' });
});

test('an archived routine offers to be restored', async () => {
  renderApp({ path: 'training?view=library', backend: createLibraryBackend('coach') });
  await pressControl(/Leg day/);
  await pressControl('Archive');
  await pressControl('Archive it');
  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});
