import type { ComponentType } from 'react';

export type VideoPageProps = {
  /** An https: URL. Remount the component to load another URL or to retry. */
  url: string;
  /** Reports that the page shows content. Can be called more than once, and also before or after `onError`. */
  onLoad: () => void;
  /** Reports the technical reason why the page did not load or has stopped. */
  onError: (reason: string) => void;
};

export type VideoEmbed = {
  /** Fills its parent with the page at `url`. Unmounting it stops the page's sound. */
  VideoPage: ComponentType<VideoPageProps>;
};
