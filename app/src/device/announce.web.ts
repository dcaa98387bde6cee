const region = document.createElement('div');
region.id = 'announcements';
region.setAttribute('aria-live', 'polite');
document.body.append(region);

const LINGER_MS = 5000;

/** A new node is read out even when its text is the same as the last one's. */
export function announce(text: string): void {
  const node = document.createTextNode(text);
  region.replaceChildren(node);
  // Left in place, it would be found by a screen reader on every later screen.
  setTimeout(() => node.remove(), LINGER_MS);
}
