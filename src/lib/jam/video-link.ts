export type VideoLinkError = 'empty' | 'unsupportedScheme' | 'hasCredentials' | 'malformed';

type VideoLinkResult = { status: 'valid'; url: string } | { status: 'invalid'; error: VideoLinkError };

/** The lookahead keeps `host:port` from matching as a scheme. */
const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):(?!\d+(?:[/?#]|$))/i;
/** At least two labels, and a top-level domain that starts with a letter. */
const DOMAIN_PATTERN = /^([^.]+\.)+\p{L}[^.]+\.?$/u;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Converts typed or pasted `text` to an https: URL. A missing scheme and http: both become https:. */
export function parseVideoLink(text: string): VideoLinkResult {
  const link = text.trim();
  if (link === '') return { status: 'invalid', error: 'empty' };
  const scheme = SCHEME_PATTERN.exec(link)?.[1].toLowerCase() ?? 'https';
  if (scheme !== 'https' && scheme !== 'http') return { status: 'invalid', error: 'unsupportedScheme' };

  const url = /\s/.test(link) ? null : parseUrl(`https://${link.replace(SCHEME_PATTERN, '').replace(/^\/\//, '')}`);
  if (!url || !DOMAIN_PATTERN.test(url.hostname)) return { status: 'invalid', error: 'malformed' };
  if (url.username !== '' || url.password !== '') return { status: 'invalid', error: 'hasCredentials' };
  return { status: 'valid', url: url.href };
}
