/** A `Modal` is drawn outside the app's root, and takes Escape itself. */
const OPEN_MODAL = 'body > :not(#root) [aria-modal=true]';

/** Takes the Escape key, until the function that it returns is called. */
export function takeBackKey(onBack: () => void): () => void {
  const onKey = (event: KeyboardEvent): void => {
    if (event.key === 'Escape' && !document.querySelector(OPEN_MODAL)) {
      // Or the same press would close a question that `onBack` opens.
      event.preventDefault();
      onBack();
    }
  };
  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}
