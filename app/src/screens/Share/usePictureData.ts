import { skipToken } from '@reduxjs/toolkit/query';
import { pictureSource } from '../../components/Badge/pictureSource';
import { usePictureDataQuery } from '../../store/api/sharingApi';

/** A crest or photo to put inside a card. Null until it loads, so a card never waits for one. */
export const usePictureData = (url: string | null | undefined): string | null =>
  usePictureDataQuery(pictureSource(url)?.uri ?? skipToken).currentData ?? null;
