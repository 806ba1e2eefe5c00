const STILL_PIXELS = 8;
const SETTLED_MS = 150;
const CONTROL = 'button, [role="checkbox"], [role="radio"], [role="tab"]';

/**
 * Presses a control as the finger lifts, as a phone does. A browser first plays a mouse's
 * events, which adds to the wait. It still judges any touch that moved or met a scroll.
 */
export function quickenTaps(): void {
  let scrolledAt = -Infinity;
  let start: Touch | undefined;
  const watching = {capture: true, passive: true};

  document.addEventListener(
    'scroll',
    ({timeStamp}) => {
      scrolledAt = timeStamp;
      start = undefined;
    },
    watching,
  );
  document.addEventListener(
    'touchstart',
    ({touches, timeStamp}) => {
      const settled = timeStamp - scrolledAt > SETTLED_MS;
      start = settled && touches.length === 1 ? touches[0] : undefined;
    },
    watching,
  );
  // The browser has taken the touch for a drag.
  document.addEventListener(
    'pointercancel',
    () => (start = undefined),
    watching,
  );

  window.addEventListener('touchend', event => {
    const [end] = event.changedTouches;
    const control = (event.target as Element).closest<HTMLElement>(CONTROL);
    const still =
      start &&
      end &&
      Math.hypot(end.clientX - start.clientX, end.clientY - start.clientY) <
        STILL_PIXELS;
    if (control && still && event.cancelable) {
      event.preventDefault();
      control.click();
    }
  });
}
