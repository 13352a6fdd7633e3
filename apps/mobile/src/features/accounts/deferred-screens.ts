export { NameScreen } from './name-screen';
export { ProfileScreen } from './profile-screen';
