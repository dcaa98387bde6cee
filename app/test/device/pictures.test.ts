import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports -- the phone's own FormData has no public import
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import NativeShare from 'react-native-share/lib/commonjs/codegenSpec/NativeRNShare';
import { formPart } from '../../src/device/formPart';
import {
  discardPhoto,
  keepPhoto,
  keptPhotoFile,
} from '../../src/device/keptPhotos';
import { pictureCopies } from '../../src/device/pictureCopies';
import { systemShare } from '../../src/device/systemShare';

const launchImageLibrary = jest.fn();
NativeModules.ImagePicker = { launchImageLibrary };
const { pickPhoto } = require('../../src/device/pickPhoto');

const pickerAnswers = response =>
  launchImageLibrary.mockImplementation((_options, answer) => answer(response));

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others', errorMessage: 'No activity' }, 'failed'],
  [{ assets: [{}] }, 'failed'],
])('the picker answering %j is %s', async (response, outcome) => {
  pickerAnswers(response);
  expect(await pickPhoto()).toEqual({ outcome });
});

test('a picked photo outlives the cache, goes into a form, and is removed after its upload', async () => {
  const cached = `${CachesDirectoryPath}/picked.jpg`;
  writeFileSync(cached, 'pixels');
  pickerAnswers({ assets: [{ uri: `file://${cached}`, type: 'image/jpeg' }] });

  const { photo } = await pickPhoto();
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    mediaType: 'photo',
    maxWidth: 1024,
    maxHeight: 1024,
    assetRepresentationMode: 'compatible',
  });
  const kept = await keepPhoto(photo);
  rmSync(cached);
  expect(kept.location).not.toContain('/');

  const form = new PhoneFormData();
  form.append('file', formPart(keptPhotoFile(kept)));
  const [{ uri, headers }] = form.getParts();
  expect(readFileSync(new URL(uri), 'utf8')).toBe('pixels');
  expect(headers).toEqual({
    'content-disposition': 'form-data; name="file"; filename="photo"',
    'content-type': 'image/jpeg',
  });

  await discardPhoto(kept);
  await discardPhoto(kept);
  expect(existsSync(new URL(uri))).toBe(false);
});

describe('the share sheet', () => {
  const open = jest.mocked(NativeShare.open);
  const image = {
    uri: 'file:///cache/card.png',
    type: 'image/png',
    name: 'card.png',
  };
  const link = 'https://league.example.com/m/token';

  test.each([
    [
      { image, link },
      { url: image.uri, message: link },
    ],
    [{ image }, { url: image.uri }],
    [{ link }, { message: link }],
  ])('is given %j', async (content, expected) => {
    open.mockResolvedValue({ success: true, message: '' });
    expect(await systemShare(content)).toBe('shared');
    const { url, urls = [], message } = open.mock.lastCall[0];
    expect({ url: url ?? urls[0], message }).toEqual(expected);
  });

  test('can be closed without an error', async () => {
    open.mockResolvedValue({ success: false, message: 'CANCELED' });
    expect(await systemShare({ link })).toBe('cancelled');
  });
});

test("a copy of the server's picture is a file in the cache until it is dropped", async () => {
  expect(await pictureCopies.names()).toEqual([]);
  await pictureCopies.keep(
    'crest.png',
    `data:image/png;base64,${btoa('pixels')}`,
  );
  expect(await pictureCopies.names()).toEqual(['crest.png']);
  const uri = await pictureCopies.find('crest.png');
  expect(readFileSync(new URL(uri), 'utf8')).toBe('pixels');

  await pictureCopies.drop('crest.png');
  expect(await pictureCopies.find('crest.png')).toBeUndefined();
});
