import { useEffect, useEffectEvent } from 'react';
import { Text } from 'react-native';

export const VIDEO_LOAD_DURATION_MS = 100;

/** Renders the URL as text labelled "Video page". Loading fails after `setOnline(false)`. */
export function createFakeVideoEmbed() {
  let isOnline = true;

  function VideoPage({ url, onLoad, onError }) {
    const finishLoading = useEffectEvent(() => (isOnline ? onLoad() : onError('isOnline is false')));
    useEffect(() => {
      const timeout = setTimeout(() => finishLoading(), VIDEO_LOAD_DURATION_MS);
      return () => clearTimeout(timeout);
    }, []);
    return <Text aria-label="Video page">{url}</Text>;
  }

  return {
    VideoPage,
    setOnline(value) {
      isOnline = value;
    },
  };
}
