/** Returns a self-contained HTML page that imitates a video player and displays `url`. */
export function buildFakeVideoPage(url: string): string {
  const escapedUrl = url.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<!doctype html>
<html lang="en">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Fake video page</title>
<style>
  body { display: grid; place-items: center; height: 100vh; margin: 0; overflow: hidden; color: white;
    font: 13px sans-serif; background: radial-gradient(circle at 30% 0, #7a4bff, #1a1040 60%, black); }
  input { appearance: none; width: 44px; height: 48px; background: white; clip-path: polygon(10% 0, 100% 50%, 10% 100%); }
  input:checked { clip-path: none; background: linear-gradient(90deg, white 35%, transparent 0 65%, white 0); }
  footer { position: fixed; inset: auto 16px 12px; overflow: hidden; white-space: nowrap; }
  div { height: 4px; margin-top: 8px; background: linear-gradient(white 0 0) 0 / 0 no-repeat #fff4;
    animation: progress 60s linear infinite paused; }
  input:checked + footer div { animation-play-state: running; }
  @keyframes progress { to { background-size: 100%; } }
</style>
<input type="checkbox" aria-label="Play video">
<footer>${escapedUrl}<div></div></footer>
</html>`;
}
