import { useEffect, type ReactNode } from 'react';
import { DOUBLE_TAP } from './doubleTap';

// A browser's click passes by the responder system, so the spot is covered instead.
const shield = document.createElement('div');
shield.id = 'double-tap-shield';
shield.style.width = shield.style.height = `${DOUBLE_TAP.reach * 2}px`;
// A field that the first tap focused stays focused.
shield.onmousedown = event => event.preventDefault();

let cover: Animation | undefined;

export const allowSecondTap = (): void => shield.remove();

const coverSpot = ({ target, detail, x, y }: MouseEvent): void => {
  const isByKeyboard = detail === 0;
  const isInText = (target as Element).matches('input, textarea');
  if (isByKeyboard || isInText || target === shield) {
    return;
  }
  shield.style.left = `${x - DOUBLE_TAP.reach}px`;
  shield.style.top = `${y - DOUBLE_TAP.reach}px`;
  document.body.append(shield);
  // An animation counts from the next frame, so a slow screen cannot use up the time.
  cover?.cancel();
  cover = shield.animate(null, DOUBLE_TAP.ms);
  cover.onfinish = allowSecondTap;
};

export const DoubleTapGuard = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => {
  useEffect(() => {
    document.addEventListener('click', coverSpot, true);
    return () => document.removeEventListener('click', coverSpot, true);
  }, []);
  return children;
};
