import { CARD_SIZE } from '@league/cards';
import { refuse } from '@league/rules';
import sharp from 'sharp';
import type { Tables } from '../database/tables';
import { ApiError } from '../http/errors';
import { discard } from './garbage';
import { MEDIA_LIMITS } from './limits';
import { takeTurns } from './turns';

sharp.cache(false);
sharp.concurrency(1);
// Whatever a file calls itself, only these four decoders ever see its bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});

/** A small file can hold many pixels, so they are decoded one at a time. */
const inTurn = takeTurns();

export type Purpose = Tables['media']['purpose'];

export interface Picture {
  format: 'png' | 'jpeg';
  bytes: Buffer;
}

const LARGEST = {
  photo: { width: 640, height: 640 },
  share: CARD_SIZE,
} as const;

const rejectAs = (code: string, message: string) => (): never => {
  throw new ApiError(422, refuse(code, message));
};

const notAPicture = rejectAs(
  'not_a_picture',
  'That file is not a JPEG, PNG, WebP or GIF picture. Save it as one of those and try again.',
);

const damaged = rejectAs(
  'damaged_picture',
  'That picture is damaged or incomplete. Choose another.',
);

/** Upright, in sRGB, no larger than its use needs, and without its location or other metadata. */
export const reencode = (upload: Buffer, purpose: Purpose): Promise<Picture> =>
  inTurn(async (): Promise<Picture> => {
    if (upload.length === 0) {
      notAPicture();
    }
    const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
    const source = await image.metadata().catch(notAPicture);
    const isCameraJpeg = source.format === 'jpeg' && !source.isProgressive;
    const most = MEDIA_LIMITS.megapixels[isCameraJpeg ? 'cameraJpeg' : 'other'];
    if (source.width * source.height > most * 1e6) {
      throw new ApiError(
        413,
        refuse(
          'too_many_pixels',
          `A picture of this kind can have at most ${most} megapixels. Choose a smaller one.`,
        ),
      );
    }
    const format = source.hasAlpha || source.format === 'png' ? 'png' : 'jpeg';
    const bytes = await image
      .autoOrient()
      .resize({ ...LARGEST[purpose], fit: 'inside', withoutEnlargement: true })
      .toFormat(format)
      .toBuffer()
      .catch(damaged);
    return { format, bytes };
  }).finally(() => discard(upload));
