import { useEffect, useMemo } from 'react';

import { useServices } from '@/hooks/use-services';
import { inputEvents } from '@/input/input-events';
import type { LibraryItem } from '@/lib/library/library-item';
import { useSuspension } from '@/player/session/use-suspension';

import { useJamOptionsStore } from '../jam-stores';
import { TrackPlayer } from './track-player';

/** Loads `item` into a player that follows the stored volume and loop options. */
export function useTrackPlayer(item: LibraryItem): TrackPlayer {
  const services = useServices();
  const { isTrackLooping, trackVolume } = useJamOptionsStore();
  const player = useMemo(() => new TrackPlayer(services, item), [services, item]);
  useEffect(() => {
    void player.loadBuffers();
    return () => player.releaseBuffers();
  }, [player]);
  useEffect(() => player.setVolume(trackVolume), [player, trackVolume]);
  useEffect(() => player.updateOptions({ isLooping: isTrackLooping }), [player, isTrackLooping]);
  useEffect(() => inputEvents.on('kitDisconnect', () => player.pausePlayback()), [player]);
  useSuspension(() => player.releaseBuffers());
  return player;
}
