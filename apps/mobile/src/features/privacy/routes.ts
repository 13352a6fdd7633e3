import { deferScreen } from '../../navigation/defer-screen';

export const privacyRoutes = {
  Privacy: {
    screen: deferScreen('PrivacyScreen'),
    linking: 'profile/privacy',
    options: { title: 'Your data' },
  },
};
