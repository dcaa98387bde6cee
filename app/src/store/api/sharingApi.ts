import type { SharedMatch } from '@league/rules';
import { formPart } from '../../device/formPart';
import type { LocalFile } from '../../device/types';
import { serverApi } from './serverApi';

/** Whose an image is, and whom it shows: its link ends when they or their photo are removed. */
export interface CardContents {
  groupId: string;
  athleteIds?: readonly string[];
  showsPhoto?: boolean;
}

const sharingApi = serverApi.injectEndpoints({
  endpoints: build => ({
    linkedMatch: build.query<SharedMatch, string>({
      query: shareToken => ({
        url: `/m/${encodeURIComponent(shareToken)}`,
        headers: { Accept: 'application/json' },
      }),
      keepUnusedDataFor: 0,
    }),
    uploadCard: build.mutation<
      { url: string },
      CardContents & { image: LocalFile }
    >({
      query: ({ image, groupId, athleteIds = [], showsPhoto = false }) => {
        const data = new FormData();
        data.append('groupId', groupId);
        data.append('athleteIds', athleteIds.join());
        data.append('showsPhoto', String(showsPhoto));
        data.append('file', formPart(image));
        return {
          url: '/media',
          method: 'POST',
          data,
          headers: { 'Content-Type': 'multipart/form-data' },
        };
      },
    }),
  }),
});

export const { useLinkedMatchQuery, useUploadCardMutation } = sharingApi;
