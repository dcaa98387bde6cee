import type { AxiosInstance } from 'axios';
import { dataAddress } from '../../device/dataAddress';
import { pictureCopies } from '../../device/pictureCopies';
import { toServerError } from '../../sync/http';
import type { Services } from '../services';
import { serverApi } from './serverApi';

/** As a `data:` address. It comes from our own server only, whatever host a record names. */
export const downloadPicture = async (
  http: AxiosInstance,
  name: string,
): Promise<string> => {
  const { data } = await http.get<Blob>(`/media/${name}`, {
    responseType: 'blob',
  });
  // A Wi-Fi portal answers 200 too.
  if (!data.type.startsWith('image/')) {
    throw new Error('The reply is not a picture.');
  }
  return dataAddress(data);
};

const picturesApi = serverApi.injectEndpoints({
  endpoints: build => ({
    picture: build.query<string, string>({
      async queryFn(name, { extra }) {
        try {
          const data =
            (await pictureCopies.find(name)) ??
            (await downloadPicture((extra as Services).http, name));
          return { data };
        } catch (error) {
          return { error: toServerError(error) };
        }
      },
    }),
  }),
});

export const { usePictureQuery } = picturesApi;
