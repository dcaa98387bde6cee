const PRESSING_KEYS = ['Enter', ' '];

const shownIn = (parent: ParentNode, selector: string): HTMLElement[] =>
  Array.from(parent.querySelectorAll<HTMLElement>(selector)).filter(
    element => !element.closest('[aria-hidden=true]'),
  );

/** Leaves the move to the browser, unless it would end outside the panel. */
const turnTabBack = (tab: KeyboardEvent, panel: HTMLElement): void => {
  const focused = tab.target as Node;
  const stops = shownIn(panel, ':not(:disabled)').filter(
    element => element.tabIndex >= 0,
  );
  const ahead = tab.shiftKey
    ? Node.DOCUMENT_POSITION_PRECEDING
    : Node.DOCUMENT_POSITION_FOLLOWING;
  const staysInside =
    panel.contains(focused) &&
    // eslint-disable-next-line no-bitwise -- The position is a bit mask.
    stops.some(stop => focused.compareDocumentPosition(stop) & ahead);
  if (!staysInside) {
    tab.preventDefault();
    stops.at(tab.shiftKey ? -1 : 0)?.focus();
  }
};

let lastFocused: HTMLElement | null = null;

/** A panel that closes takes the focus with it, so Tab goes on from the key that opened it. */
const regainFocus = ({ key, target }: KeyboardEvent): void => {
  if (target !== document.body) {
    lastFocused = target as HTMLElement;
  } else if (key === 'Tab') {
    lastFocused?.focus();
  }
};

/**
 * Keeps the keyboard in whichever panel or dialog is on top, until the function that it returns is
 * called. It looks only when a key goes down, so opening a panel costs a tap nothing.
 */
export function keepFocusInPanel(): () => void {
  const onKey = (event: KeyboardEvent): void => {
    const panel = shownIn(document, '[aria-modal=true]').at(-1);
    if (!panel) {
      regainFocus(event);
    } else if (event.key === 'Tab') {
      turnTabBack(event, panel);
    } else if (
      PRESSING_KEYS.includes(event.key) &&
      !panel.contains(event.target as Node)
    ) {
      event.preventDefault();
      event.stopPropagation();
    }
  };
  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}
