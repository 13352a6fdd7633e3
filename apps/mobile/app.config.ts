import type { ExpoConfig } from 'expo/config';

const INTER_DIRECTORY = '../../node_modules/@expo-google-fonts/inter';
const INTER_FACES = [
  { path: `${INTER_DIRECTORY}/400Regular/Inter_400Regular.ttf`, weight: 400 },
  { path: `${INTER_DIRECTORY}/600SemiBold/Inter_600SemiBold.ttf`, weight: 600 },
  { path: `${INTER_DIRECTORY}/700Bold/Inter_700Bold.ttf`, weight: 700 },
];

const config: ExpoConfig = {
  name: 'Run Club',
  slug: 'run-club-coaching',
  scheme: 'runclub',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [
    [
      'expo-font',
      {
        ios: { fonts: INTER_FACES.map((face) => face.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FACES }] },
      },
    ],
  ],
};

export default config;
