import { CARD_SIZE, tokens } from '@league/cards';
import boldFile from '../../../cards/fonts/Inter-ExtraBold.ttf?url';
import regularFile from '../../../cards/fonts/Inter-Regular.ttf?url';
import semiboldFile from '../../../cards/fonts/Inter-SemiBold.ttf?url';
import { dataAddress } from './dataAddress';
import type { LocalFile, ShownCard } from './types';

const FONT_FILES = [
  [tokens.fonts.regular, regularFile],
  [tokens.fonts.semibold, semiboldFile],
  [tokens.fonts.bold, boldFile],
] as const;

/** An SVG drawn as an image cannot use the page's fonts, so it gets its own copy. */
async function fontStyle(): Promise<string> {
  const faces = await Promise.all(
    FONT_FILES.map(async ([family, file]) => {
      const source = await dataAddress(await (await fetch(file)).blob());
      return `@font-face{font-family:${family};src:url(${source})}`;
    }),
  );
  return `<style>${faces.join('')}text{font-synthesis:none;text-rendering:geometricPrecision}</style>`;
}

/** Draws the SVG itself: a capture of the page would lose the font and blur. */
export async function cardImage({ svg, name }: ShownCard): Promise<LocalFile> {
  const withFonts = svg.replace(/<\/svg>$/, `${await fontStyle()}</svg>`);
  const image = new Image();
  image.src = await dataAddress(
    new Blob([withFonts], { type: 'image/svg+xml' }),
  );
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), CARD_SIZE);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return { uri: canvas.toDataURL(), type: 'image/png', name: `${name}.png` };
}

/** A browser's cards are never stored. */
export async function dropCardImages(): Promise<void> {}
