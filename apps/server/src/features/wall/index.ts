import type { wallContract } from '@runclub/contract/features/wall';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';
import { addComment } from './add-comment';
import { createPost } from './create-post';
import { purgePhotosJob } from './erase-photos';
import { getPost } from './get-post';
import { getWall } from './get-wall';

export const wallHandlers: Handlers<typeof wallContract> = {
  wall: getWall,
  getPost,
  createPost,
  addComment,
};

export const wallJobs: Job<unknown>[] = [purgePhotosJob];
