import type { ExpoConfig } from 'expo/config';

/** A club sets these for its own build: see docs/phones.md. */
const {
  APP_NAME = 'Run Club',
  APP_ID = 'app.runclub.coaching',
  EAS_PROJECT_ID,
  EXPO_PUBLIC_SERVER_URL,
  GOOGLE_SERVICES_JSON,
} = process.env as Record<string, string | undefined>;

const ACCENT_COLOR = '#C2410C';

const INTER_DIRECTORY = '../../node_modules/@expo-google-fonts/inter';
const INTER_FACES = [
  { path: `${INTER_DIRECTORY}/400Regular/Inter_400Regular.ttf`, weight: 400 },
  { path: `${INTER_DIRECTORY}/600SemiBold/Inter_600SemiBold.ttf`, weight: 600 },
  { path: `${INTER_DIRECTORY}/700Bold/Inter_700Bold.ttf`, weight: 700 },
];

/** The screens that emails link to. Payment pages, feeds and media must stay in the browser. */
const APP_LINK_PREFIXES = [
  '/claim',
  '/family',
  '/membership',
  '/notices',
  '/practices',
  '/schedule',
];

/** Phones open a web link in the app only for an HTTPS host. */
const linkHost = EXPO_PUBLIC_SERVER_URL?.startsWith('https://')
  ? new URL(EXPO_PUBLIC_SERVER_URL).hostname
  : null;

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'run-club-coaching',
  scheme: 'runclub',
  version: '1.0.0',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  userInterfaceStyle: 'automatic',
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The cache holds children's names and emergency phones.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: ACCENT_COLOR,
    },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: APP_LINK_PREFIXES.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './assets/splash-icon.png' },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-font',
      {
        ios: { fonts: INTER_FACES.map((face) => face.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FACES }] },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos to share with your club on the Wall.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F6F5F2',
        dark: { backgroundColor: '#0F1114' },
      },
    ],
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    'react-native-compressor',
  ],
};

export default config;
