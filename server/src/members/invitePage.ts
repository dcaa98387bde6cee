import type { InvitePreview, Refusal } from '@league/rules';
import { appLinks, markup, type Page } from '../links/page';

export const invitePage = (
  { groupName, ownerName }: InvitePreview,
  token: string,
): Page => {
  const title = `Join ${groupName}`;
  const description = `${ownerName} invites you to record this group's matches as a co-organizer.`;
  return {
    title,
    preview: { description },
    body: markup`<h1>${title}</h1><p>${description}</p>${appLinks(`invite/${token}`)}`,
  };
};

export const refusalPage = ({ message }: Refusal): Page => {
  const title = 'Invite unavailable';
  return { title, body: markup`<h1>${title}</h1><p>${message}</p>` };
};
