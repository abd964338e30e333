import { expect, it } from 'vitest';
import { getLikePercentage, getLikeScore } from './likes';

it('rounds the like percentage', () => {
  expect(getLikePercentage({ likeCount: 2, dislikeCount: 1 })).toBe(67);
});

it('has no like percentage without votes', () => {
  expect(getLikePercentage({ likeCount: 0, dislikeCount: 0 })).toBeUndefined();
});

it('scores 8 likes of 10 at the lower bound of the 95% Wilson interval', () => {
  expect(getLikeScore({ likeCount: 8, dislikeCount: 2 })).toBeCloseTo(0.49, 2);
});
