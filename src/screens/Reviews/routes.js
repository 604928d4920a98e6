import { ReviewDetailScreen } from './ReviewDetailScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';

export const routes = [
  { name: 'ReviewQueue', component: ReviewQueueScreen },
  {
    name: 'ReviewDetail',
    component: ReviewDetailScreen,
    path: 'reviews/:reviewId',
  },
];
