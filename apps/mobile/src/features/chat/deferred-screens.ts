export { PracticeChatScreen } from './practice-chat-screen';
