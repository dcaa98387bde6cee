import { useEffect, type ReactNode } from 'react';
import { afterPaint } from './afterPaint';
import { DOUBLE_TAP, isSameSpot, type Spot } from './doubleTap';

// A browser's click passes by the responder system, so the spot is covered instead.
const shield = document.createElement('div');
shield.id = 'double-tap-shield';

/** The last tap, during its own frame, which covering it would slow. */
let uncovered: Spot | null = null;
let cover: Animation | undefined;

export const allowSecondTap = (): void => {
  uncovered = null;
  shield.remove();
};

const raiseShield = (left: number, top: number, size: string): void => {
  uncovered = null;
  shield.style.left = `${left}px`;
  shield.style.top = `${top}px`;
  shield.style.width = shield.style.height = size;
  document.body.append(shield);
  cover?.cancel();
  cover = shield.animate(null, DOUBLE_TAP.ms);
  cover.onfinish = () => shield.remove();
};

const coverSpot = ({ pageX, pageY }: Spot): void => {
  const { reach } = DOUBLE_TAP;
  raiseShield(pageX - reach, pageY - reach, `${reach * 2}px`);
};

/** A browser gives a tap that had to wait to whatever is under it by then. */
export const dropWaitingTaps = (): void => raiseShield(0, 0, '100%');

const guard = (tap: MouseEvent): void => {
  const isByKeyboard = tap.detail === 0;
  const isInText = (tap.target as Element).matches('input, textarea');
  if (tap.target === shield || isSameSpot(uncovered, tap)) {
    // Nor may it move the focus.
    tap.preventDefault();
    tap.stopImmediatePropagation();
  } else if (tap.type === 'click' && !isByKeyboard && !isInText) {
    uncovered = tap;
    afterPaint(() => uncovered === tap && coverSpot(tap));
  }
};

export const DoubleTapGuard = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    addEventListener('mousedown', guard, options);
    addEventListener('click', guard, options);
    return () => listening.abort();
  }, []);
  return children;
};
