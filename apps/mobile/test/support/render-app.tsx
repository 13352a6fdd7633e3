import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/app';
import { TOKEN_KEY } from '../../src/backend/use-stored-token';
import { loadDeferredScreens } from '../../src/navigation/defer-screen';
import { createMemoryBackend } from '../memory-backend';
import { SESSION_TOKEN } from '../memory-backend/accounts';
import { createMemoryDevice } from './memory-device';

beforeAll(loadDeferredScreens);

/** Launches the whole app from the deep link `path`, signed in unless told otherwise. */
export function renderApp({
  path = '',
  isSignedIn = true,
  backend = createMemoryBackend(),
  device = createMemoryDevice(),
} = {}) {
  if (isSignedIn) device.secureStorage.items.set(TOKEN_KEY, SESSION_TOKEN);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`runclub://${path}`);
  render(<App backend={backend} device={device} />);
  return { backend, device };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  // The last match is the topmost, when a sheet repeats a label of the screen beneath it.
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
