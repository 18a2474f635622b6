export type VideoLinkError = 'empty' | 'unsupportedScheme' | 'insecure' | 'hasCredentials' | 'malformed';

type VideoLinkResult = { status: 'valid'; url: string } | { status: 'invalid'; error: VideoLinkError };

/** The lookahead keeps `host:port` from matching as a scheme. */
const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):(?!\d+(?:[/?#]|$))/i;
/** At least two labels, and a top-level domain that starts with a letter. */
const DOMAIN_PATTERN = /^([^.]+\.)+\p{L}[^.]+\.?$/u;
const IPV4_PATTERN = /^\d+(\.\d+){3}$/;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** The URL parser also reads text such as `3.14` as an IPv4 address, so the address must appear in `link`. */
function hasIpAddress({ hostname }: URL, link: string): boolean {
  return hostname.startsWith('[') || (IPV4_PATTERN.test(hostname) && link.includes(hostname));
}

/** A public site answers on https: too. A local server, or one on a port of its own, does not. */
function isPublicSite({ hostname, port }: URL): boolean {
  return DOMAIN_PATTERN.test(hostname) && !hostname.endsWith('.local') && port === '';
}

/** Converts typed or pasted `text` to an https: URL. A missing scheme becomes https:, as does a public site's http:. */
export function parseVideoLink(text: string): VideoLinkResult {
  const link = text.trim();
  if (link === '') return { status: 'invalid', error: 'empty' };
  const scheme = SCHEME_PATTERN.exec(link)?.[1].toLowerCase();
  if (scheme && scheme !== 'https' && scheme !== 'http') return { status: 'invalid', error: 'unsupportedScheme' };

  const address = link.replace(SCHEME_PATTERN, '').replace(/^\/\//, '');
  const url = /\s/.test(link) ? null : parseUrl(`${scheme ?? 'https'}://${address}`);
  const isLink = url && (scheme !== undefined || DOMAIN_PATTERN.test(url.hostname) || hasIpAddress(url, link));
  if (!isLink) return { status: 'invalid', error: 'malformed' };
  if (url.username !== '' || url.password !== '') return { status: 'invalid', error: 'hasCredentials' };
  if (scheme === 'http' && !isPublicSite(url)) return { status: 'invalid', error: 'insecure' };
  return { status: 'valid', url: url.href.replace(/^http:/, 'https:') };
}
