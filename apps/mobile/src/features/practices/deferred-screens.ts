export { WaitlistScreen } from '../waitlist/waitlist-screen';
export { EditPracticeScreen } from './edit-practice-screen';
export { LaterPracticesScreen } from './later-practices-screen';
export { NewPracticeScreen } from './new-practice-screen';
