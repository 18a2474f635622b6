/**
 * Keeps covered screens laid out, as they are on a device. The browser's navigator collapses them to 0×0,
 * which Skia cannot draw.
 */
export function preserveHiddenScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    div:is([aria-hidden='true'], [hidden], :has(> [aria-hidden='true']))[style*='display: none'] {
      display: flex !important;
      visibility: hidden;
    }`;
  document.head.append(style);
}
