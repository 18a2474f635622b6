import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { createDeviceVideoEmbed } from '@/services/video/device-video-embed';
import type { VideoEmbed, VideoPageProps } from '@/services/video/video-embed';

import { buildFakeVideoPage } from '../../test/support/fake-video-page';

/** Shows the fake page for every `url` and makes no request. It fails while the browser is offline. */
function PreviewVideoPage({ url, onLoad, onError }: VideoPageProps): ReactElement {
  return (
    <iframe
      title="Video page"
      sandbox="allow-scripts"
      srcDoc={buildFakeVideoPage(url)}
      onLoad={() => (navigator.onLine ? onLoad() : onError('navigator.onLine is false'))}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}

/** A native development build uses the real WebView. */
export function createDevVideoEmbed(): VideoEmbed {
  return Platform.OS === 'web' ? { VideoPage: PreviewVideoPage } : createDeviceVideoEmbed();
}
