import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { WebView, type WebViewNavigation, type WebViewProps } from 'react-native-webview';

import type { VideoEmbed, VideoPageProps } from './video-embed';

/** The library passes a URL that fails this list to `Linking.openURL`, so `shouldStartLoad` filters instead. */
const ALL_ORIGINS = ['*'];
/** Embedded players create their frames as about:blank or about:srcdoc. */
const ALLOWED_URL_PATTERN = /^(https:\/\/|about:(blank|srcdoc)$)/i;
/** A detected phone number or address is a link to another app. */
const NO_DATA_DETECTORS: WebViewProps['dataDetectorTypes'] = ['none'];
/** These responses usually carry a sign-in or verification page that the user can complete. */
const INTERACTIVE_STATUS_CODES = [401, 403, 429];

/** Both platforms report 0.1 as soon as the request is sent, and more only as content arrives. */
const RESPONDING_PROGRESS = 0.5;

/** Embedded players refuse a request without a Referer. An app identifies itself by its id as an https: origin. */
function createSource(uri: string): { uri: string; headers: { Referer: string } } {
  const { ios, android } = Constants.expoConfig ?? {};
  const applicationId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  return { uri, headers: { Referer: `https://${applicationId}` } };
}

/** With a handler, the library cancels each pop-up. Without one, iOS loads it over the video. */
function discardPopup(): void {}

/** Without `onMessage` and injected scripts, the library installs no bridge in the page. */
function DeviceVideoPage({ url, onLoad, onError }: VideoPageProps): ReactElement {
  const [source, setSource] = useState(() => createSource(url));

  function shouldStartLoad(request: WebViewNavigation & { isTopFrame: boolean }): boolean {
    if (!ALLOWED_URL_PATTERN.test(request.url)) return false;
    const isTappedLink = request.navigationType === 'click' && request.isTopFrame;
    if (!isTappedLink || new URL(request.url).host === new URL(source.uri).host) return true;
    // iOS opens a tapped universal link to another host in its app, but not a URL that is loaded as `source`.
    setSource(createSource(request.url));
    return false;
  }

  return (
    <WebView
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={discardPopup}
      thirdPartyCookiesEnabled={false}
      allowFileAccess={false}
      mediaCapturePermissionGrantType="deny"
      dataDetectorTypes={NO_DATA_DETECTORS}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      allowsPictureInPictureMediaPlayback={false}
      onLoad={() => onLoad()}
      onLoadProgress={({ nativeEvent }) => {
        // `onLoad` waits for the slowest resource, and iOS can omit it for a direct link to a media file.
        if (nativeEvent.progress >= RESPONDING_PROGRESS) onLoad();
      }}
      onError={({ nativeEvent }) => onError(`error code ${nativeEvent.code}: ${nativeEvent.description}`)}
      onHttpError={({ nativeEvent: { statusCode } }) => {
        if (!INTERACTIVE_STATUS_CODES.includes(statusCode)) onError(`HTTP status ${statusCode}`);
      }}
      onContentProcessDidTerminate={() => onError('content process terminated')}
      onRenderProcessGone={() => onError('render process terminated')}
    />
  );
}

export function createDeviceVideoEmbed(): VideoEmbed {
  return { VideoPage: DeviceVideoPage };
}
