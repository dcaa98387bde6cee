const region = document.createElement('div');
region.id = 'announcements';
region.setAttribute('aria-live', 'polite');
document.body.append(region);

/** A new node is read out even when its text is the same as the last one's. */
export const announce = (text: string): void => region.replaceChildren(text);
