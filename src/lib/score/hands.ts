import type { Hand } from './score';

export function getOtherHand(hand: Hand): Hand {
  return hand === 'R' ? 'L' : 'R';
}
