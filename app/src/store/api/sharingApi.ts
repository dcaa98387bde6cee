import type { SharedMatch } from '@league/rules';
import { formPart } from '../../device/formPart';
import type { LocalFile } from '../../device/types';
import { serverApi } from './serverApi';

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
      { image: LocalFile; groupId: string }
    >({
      query: ({ image, groupId }) => {
        const data = new FormData();
        data.append('groupId', groupId);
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
