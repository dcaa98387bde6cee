import { CARD_SIZE, drawResultCard } from '@league/cards';
import type { PublicTeam, SharedMatch } from '@league/rules';
import { renderAsync } from '@resvg/resvg-js';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { fingerprint } from '../access/secrets';
import type { Database } from '../database/tables';
import { discard } from '../media/garbage';
import { findPicture } from '../media/library';
import { takeTurns } from '../media/turns';
import { FONTS_DIR } from '../paths';

/** Messaging apps leave a larger image out of the preview. */
const MOST_BYTES = 300_000;
const CACHED_CARDS = 50;

/** Changes whenever the card would. */
export const cardVersion = (shared: SharedMatch): string =>
  fingerprint(JSON.stringify(shared)).slice(0, 20);

const rasterize = async (svg: string): Promise<Buffer> => {
  // The system's fonts fill in for scripts that Inter lacks.
  const { pixels } = await renderAsync(svg, {
    font: { fontDirs: [FONTS_DIR], loadSystemFonts: true },
  });
  const encode = (palette: boolean): Promise<Buffer> =>
    sharp(pixels, { raw: { ...CARD_SIZE, channels: 4 } })
      .removeAlpha()
      .png({ palette })
      .toBuffer();
  const fullColor = await encode(false);
  const png = fullColor.length < MOST_BYTES ? fullColor : await encode(true);
  discard(pixels);
  return png;
};

export type CardPngs = (shared: SharedMatch) => Promise<Buffer>;

/** Result cards as PNG. A whole chat opening one link at once costs one drawing. */
export const cardPngs = (database: Database): CardPngs => {
  const crestOf = async ({ crestUrl }: PublicTeam): Promise<string | null> => {
    const crest = await findPicture(database, crestUrl);
    return crest
      ? `data:${crest.contentType};base64,${crest.bytes.toString('base64')}`
      : null;
  };

  const inTurn = takeTurns();
  const cache = new LRUCache<string, Buffer, SharedMatch>({
    max: CACHED_CARDS,
    ignoreFetchAbort: true,
    fetchMethod: (_version, _stale, { context: shared }) =>
      inTurn(async () => {
        const home = await crestOf(shared.homeTeam);
        const away = await crestOf(shared.awayTeam);
        return rasterize(drawResultCard(shared, { home, away }).svg);
      }),
  });
  return shared => cache.forceFetch(cardVersion(shared), { context: shared });
};
