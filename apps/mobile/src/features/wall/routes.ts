import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const wallRoutes = {
  Post: {
    screen: deferScreen('PostScreen'),
    linking: 'wall/:postId',
    options: { title: 'Post' },
    if: requirePermission('readWall'),
  },
  NewPost: {
    screen: deferScreen('NewPostScreen'),
    linking: 'wall/new',
    options: { title: 'New post' },
    if: requirePermission('writeWall'),
  },
};
