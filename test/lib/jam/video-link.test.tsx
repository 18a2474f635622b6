// A .tsx test runs under the iOS preset, which installs the URL class that Expo uses on a device.
import { parseVideoLink } from '@/lib/jam/video-link';

test.each([
  ['https://video.example/watch?v=1#t=5', 'https://video.example/watch?v=1#t=5'],
  ['video.example/watch?v=Ab', 'https://video.example/watch?v=Ab'],
  ['http://video.example/a', 'https://video.example/a'],
  ['HTTP://video.example/A', 'https://video.example/A'],
  [' \tvideo.example/a \n', 'https://video.example/a'],
  ['https://192.0.2.7/a.mp4', 'https://192.0.2.7/a.mp4'],
  ['192.0.2.7:8443/a', 'https://192.0.2.7:8443/a'],
  ['https://[2001:db8::7]/a', 'https://[2001:db8::7]/a'],
  ['https://media/a', 'https://media/a'],
  ['http://video.example:80/a', 'https://video.example/a'],
  ['//video.example/a', 'https://video.example/a'],
  ['video.example:8443/a', 'https://video.example:8443/a'],
  ['video.example/?from=http://other.example', 'https://video.example/?from=http://other.example'],
])('%j loads as %s', (text, url) => {
  expect(parseVideoLink(text)).toEqual({ status: 'valid', url });
});

test.each([
  ['  ', 'empty'],
  ['javascript:void(0)', 'unsupportedScheme'],
  ['file:///video.mp4', 'unsupportedScheme'],
  ['data:text/html,video', 'unsupportedScheme'],
  ['player://video.example', 'unsupportedScheme'],
  ['mailto:name@video.example', 'unsupportedScheme'],
  ['https://name:secret@video.example', 'hasCredentials'],
  ['http://192.0.2.7/a.mp4', 'insecure'],
  ['http://media.local/a', 'insecure'],
  ['http://media/a', 'insecure'],
  ['http://video.example:8080/a', 'insecure'],
  ['my favourite song', 'malformed'],
  ['drums', 'malformed'],
  ['https://', 'malformed'],
  ['3.14', 'malformed'],
  ['video.example:99999', 'malformed'],
])('%j is refused as %s', (text, error) => {
  expect(parseVideoLink(text)).toEqual({ status: 'invalid', error });
});
