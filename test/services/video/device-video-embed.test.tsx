import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDeviceVideoEmbed } from '@/services/video/device-video-embed';

const VIDEO_URL = 'https://video.example/watch';
const mockDecideLoad = jest.fn();

// Only the native module and view are replaced; the library's JavaScript runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (isAllowed) => mockDecideLoad(isAllowed),
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({ __esModule: true, default: 'RNCWebView' }));

function renderPage() {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  const { VideoPage } = createDeviceVideoEmbed();
  render(<VideoPage url={VIDEO_URL} {...handlers} />);
  return handlers;
}

function getNativeProps() {
  return screen.UNSAFE_getByType('RNCWebView').props;
}

function emitNativeEvent(name, nativeEvent) {
  act(() => getNativeProps()[name]({ nativeEvent, persist: jest.fn(), isDefaultPrevented: () => false }));
}

/** Returns whether the navigation is allowed. */
function requestNavigation(url, navigationType = 'other') {
  emitNativeEvent('onShouldStartLoadWithRequest', { url, navigationType, isTopFrame: true, lockIdentifier: 1 });
  return mockDecideLoad.mock.lastCall[0];
}

test('the page loads with inline playback', () => {
  renderPage();
  expect(getNativeProps()).toMatchObject({ newSource: { uri: VIDEO_URL }, allowsInlineMediaPlayback: true });
});

test('the page has no bridge, file access, capture permission or pop-ups', () => {
  renderPage();
  expect(getNativeProps()).toMatchObject({
    messagingEnabled: false,
    injectedJavaScript: undefined,
    allowFileAccess: false,
    mediaCapturePermissionGrantType: 'deny',
    hasOnOpenWindowEvent: true,
  });
});

test('the request names the app as its Referer', () => {
  renderPage();
  expect(getNativeProps().newSource.headers).toEqual([{ name: 'Referer', value: 'https://app.stickwork.drums' }]);
});

test('the page keeps its own cookies, such as a consent choice', () => {
  renderPage();
  expect(getNativeProps().incognito).toBeFalsy();
});

test('third-party cookies are disabled', () => {
  renderPage();
  expect(getNativeProps().thirdPartyCookiesEnabled).toBe(false);
});

test.each([
  [0.1, 0],
  [0.7, 1],
])('a load progress of %d calls onLoad %i times', (progress, expectedCount) => {
  const { onLoad } = renderPage();
  emitNativeEvent('onLoadingProgress', { progress });
  expect(onLoad).toHaveBeenCalledTimes(expectedCount);
});

test.each(['https://cdn.example/player', 'about:blank'])('navigation to %s is allowed', (url) => {
  renderPage();
  expect(requestNavigation(url)).toBe(true);
});

test.each(['player://open', 'intent://open', 'file:///video.html', 'http://video.example/'])(
  'navigation to %s is refused without opening another app',
  (url) => {
    renderPage();
    expect(requestNavigation(url)).toBe(false);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);

test('a tapped link to another host loads as the source, which bypasses universal links', () => {
  renderPage();
  expect(requestNavigation('https://other.example/', 'click')).toBe(false);
  expect(getNativeProps().newSource.uri).toBe('https://other.example/');
});

test('a finished load is reported', () => {
  const { onLoad } = renderPage();
  emitNativeEvent('onLoadingFinish', { url: VIDEO_URL });
  expect(onLoad).toHaveBeenCalled();
});

test.each([
  ['onLoadingError', { code: -1009, description: 'offline' }, 'error code -1009: offline'],
  ['onHttpError', { statusCode: 404 }, 'HTTP status 404'],
  ['onContentProcessDidTerminate', {}, 'content process terminated'],
])('%s is reported as an error', (name, nativeEvent, expectedReason) => {
  const { onError } = renderPage();
  emitNativeEvent(name, nativeEvent);
  expect(onError).toHaveBeenCalledWith(expectedReason);
});

test('a sign-in page with status 403 stays visible', () => {
  const { onError } = renderPage();
  emitNativeEvent('onHttpError', { statusCode: 403 });
  expect(onError).not.toHaveBeenCalled();
});
