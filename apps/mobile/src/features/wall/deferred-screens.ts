export { CommunityScreen } from './community-screen';
export { NewPostScreen } from './new-post-screen';
export { PostScreen } from './post-screen';
