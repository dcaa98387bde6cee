import {
  CARD_SIZE,
  creditLines,
  drawResultCard,
  readCredits,
  resultTitleParts,
} from '@league/cards';
import type { SharedMatch } from '@league/rules';
import { cardVersion } from './cardPng';
import { appLinks, markup, type Html, type Page } from './page';

export const UNAVAILABLE = 'Match unavailable';

export const UNAVAILABLE_PAGE: Page = {
  title: UNAVAILABLE,
  body: markup`<h1>${UNAVAILABLE}</h1>
<p>The match was cancelled or removed, or has not synced from the organizer's phone yet. Try again later, or ask for a new link.</p>`,
};

/** Each name wraps as a whole: the pieces of two right-to-left names would mix around the score. */
const heading = (shared: SharedMatch): Html =>
  markup`<h1>${resultTitleParts(shared).map(part => markup`<span>${part}</span> `)}</h1>`;

const list = (lines: string[]): Html =>
  markup`<ul>${lines.map(line => markup`<li>${line}</li>`)}</ul>`;

/** Every name in full, for screen readers and for matches too busy for the card. */
const creditsTable = (shared: SharedMatch): Html => {
  const rows = readCredits(shared).map(
    section =>
      markup`<tr><td>${list(creditLines(section, 'home'))}</td><th scope="row">${section.label}</th><td>${list(creditLines(section, 'away'))}</td></tr>`,
  );
  return rows.length
    ? markup`<table><thead><tr><th>${shared.homeTeam.name}</th><td width="72"></td><th>${shared.awayTeam.name}</th></tr></thead><tbody>${rows}</tbody></table>`
    : markup``;
};

export const matchPage = (shared: SharedMatch, publicUrl: string): Page => {
  const { title, description } = drawResultCard(shared);
  const { width, height } = CARD_SIZE;
  const path = `m/${shared.match.shareToken}`;
  // Messaging apps keep an image by its address, so the address changes with the match.
  const image = `/${path}/card.png?v=${cardVersion(shared)}`;
  return {
    title,
    preview: {
      description,
      url: `${publicUrl}/${path}`,
      image: publicUrl + image,
      'image:type': 'image/png',
      'image:width': width,
      'image:height': height,
      'image:alt': title,
    },
    body: markup`${heading(shared)}
<img src="${image}" width="${width}" height="${height}" alt="${description}">
${appLinks(path)}
${creditsTable(shared)}`,
  };
};
