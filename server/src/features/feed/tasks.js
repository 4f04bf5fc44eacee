import {markTrendingPosts} from './markTrendingPosts.js';
import {MINUTE_MS} from '../../time.js';

export const feedTasks = {
  markTrendingPosts: {run: markTrendingPosts, intervalMs: 10 * MINUTE_MS},
};
