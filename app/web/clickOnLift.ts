/** How far a finger may slip, and how long it may stay, for the browser to call it a tap. */
const TAP = { slip: 8, ms: 400 };
/** A touch this soon after scrolling may be one that stops a list. */
const SCROLL_REST_MS = 200;

/** Each `Tappable` that is enabled. */
const KEYS =
  'button:enabled, [tabindex="0"]:is([role=tab], [role=radio], [role=checkbox], [role=row])';

let down: { touch: Touch; at: number } | null = null;
let scrolledAt = -Infinity;

const noteScroll = ({ timeStamp }: Event): void => {
  scrolledAt = timeStamp;
};

const noteTouch = ({ touches, timeStamp }: TouchEvent): void => {
  const [touch, other] = Array.from(touches);
  down = touch && !other ? { touch, at: timeStamp } : null;
};

const forgetSwipe = ({ touches }: TouchEvent): void => {
  const now = touches[0];
  if (
    down &&
    now &&
    Math.hypot(
      now.clientX - down.touch.clientX,
      now.clientY - down.touch.clientY,
    ) > TAP.slip
  ) {
    down = null;
  }
};

const click = (lift: TouchEvent): void => {
  const key = (lift.target as Element).closest(KEYS);
  if (
    !key ||
    !down ||
    !lift.cancelable ||
    lift.timeStamp - down.at > TAP.ms ||
    down.at - scrolledAt < SCROLL_REST_MS ||
    // Only the browser's own click takes the focus from a field.
    document.activeElement?.matches('input, textarea')
  ) {
    return;
  }
  const { clientX, clientY } = down.touch;
  lift.preventDefault();
  key.dispatchEvent(
    new MouseEvent('click', {
      bubbles: true,
      cancelable: true,
      detail: 1,
      clientX,
      clientY,
    }),
  );
};

/**
 * Clicks a key as the finger leaves it, without the mouse and focus events that a browser
 * plays first. Whatever may be more than a plain tap is left to the browser.
 */
export const clickOnLift = (): void => {
  const watching = { capture: true, passive: true };
  addEventListener('scroll', noteScroll, watching);
  addEventListener('touchstart', noteTouch, watching);
  addEventListener('touchmove', forgetSwipe, watching);
  addEventListener('touchend', click);
};
