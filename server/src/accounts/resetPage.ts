import { appLinks, markup, type Page } from '../links/page';

const title = 'Choose a new password';

/** The same for any token, since only saving a password spends it. */
export const resetPage = (token: string): Page => ({
  title,
  body: markup`<h1>${title}</h1><p>You are signed in as soon as it is saved.</p>${appLinks(`reset/${encodeURIComponent(token)}`)}`,
});
