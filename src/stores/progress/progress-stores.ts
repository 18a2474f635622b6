import { pieceHistoryDefinition } from '@/storage/definitions/piece-history';
import { practiceHistoryDefinition } from '@/storage/definitions/practice-history';
import { profileDefinition } from '@/storage/definitions/profile';
import { rudimentProgressDefinition } from '@/storage/definitions/rudiment-progress';
import { getKeyedStore, getPersistentStore } from '@/storage/persistent-store';

export const useProfileStore = getPersistentStore(profileDefinition);

export const useHistoryStore = getPersistentStore(practiceHistoryDefinition);

export const pieceHistoryStore = getKeyedStore(pieceHistoryDefinition);

export const useRudimentProgressStore = getPersistentStore(rudimentProgressDefinition);
