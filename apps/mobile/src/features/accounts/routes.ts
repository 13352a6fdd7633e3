import { deferScreen } from '../../navigation/defer-screen';
import { ClaimScreen } from './claim-screen';
import { WelcomeScreen } from './welcome-screen';

const NameScreen = deferScreen('NameScreen');

export const signInRoutes = {
  Welcome: { screen: WelcomeScreen, linking: 'welcome', options: { headerShown: false } },
  Claim: { screen: ClaimScreen, linking: 'claim', options: { title: 'Claim or sign in' } },
};

export const nameStepRoutes = {
  NameStep: {
    screen: NameScreen,
    linking: 'claim/name',
    options: { title: 'Welcome to the club' },
  },
};

export const accountRoutes = {
  Profile: { screen: deferScreen('ProfileScreen'), linking: 'profile' },
  EditName: { screen: NameScreen, linking: 'profile/name', options: { title: 'Your name' } },
};
