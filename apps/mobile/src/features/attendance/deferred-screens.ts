export { EveryoneBackScreen } from './everyone-back-screen';
export { PastPracticesScreen } from './past-practices-screen';
export { SessionScreen } from './session-screen';
