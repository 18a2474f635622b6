const SURFACE_SELECTOR = '[aria-label="Playing surface"]';

function getSurface({ target }: Event): Element | null {
  return target instanceof Element && target.matches(SURFACE_SELECTOR) ? target : null;
}

function suppressBrowserTouch(event: Event): void {
  if (!event.isTrusted || !getSurface(event)) return;
  event.stopPropagation();
  if (event.cancelable) event.preventDefault();
}

/** Delivers each mouse or finger press on a `TouchSurface` as the touch event that React Native sends. */
export function emulateNativeTouches(): void {
  document.addEventListener('pointerdown', (event) => {
    const surface = getSurface(event);
    if (!surface) return;
    const { left, top } = surface.getBoundingClientRect();
    const touch = {
      identifier: 0,
      target: surface,
      locationX: event.clientX - left,
      locationY: event.clientY - top,
      timestamp: event.timeStamp,
    };
    for (const type of ['touchstart', 'touchend']) {
      const touches = type === 'touchstart' ? [touch] : [];
      surface.dispatchEvent(Object.assign(new Event(type, { bubbles: true }), { changedTouches: [touch], touches }));
    }
  });

  // The browser's own touch events lack those fields and would report the press twice.
  for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel']) {
    document.addEventListener(type, suppressBrowserTouch, { capture: true, passive: false });
  }
}
