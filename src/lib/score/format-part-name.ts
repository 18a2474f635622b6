import { capitalizeFirstLetter } from '../format-text';
import type { DrumPart } from './score';

/** Chart parts are named by their lower-case difficulty. */
export function formatPartName({ name }: DrumPart): string {
  return capitalizeFirstLetter(name);
}
