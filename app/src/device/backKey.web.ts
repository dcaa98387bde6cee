/** A `Modal` is drawn outside the app's root, and takes Escape itself. */
const OPEN_MODAL = 'body > :not(#root) [aria-modal=true]';

const takers = new Set<() => void>();

document.addEventListener(
  'keydown',
  event => {
    const latest = [...takers].at(-1);
    if (
      event.key === 'Escape' &&
      latest &&
      !document.querySelector(OPEN_MODAL)
    ) {
      // Or the same press would close a question that it opens.
      event.preventDefault();
      latest();
    }
  },
  true,
);

/** Takes the Escape key from all who took it before, until the function that it returns is called. */
export function takeBackKey(onBack: () => void): () => void {
  takers.add(onBack);
  return () => takers.delete(onBack);
}
