import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { playerCard, SAMPLE_CARDS } from '../../../cards/test/samples';
import { cardImage, dropCardImages } from '../../src/device/cardImage';
import { CardPicture } from '../../src/screens/Share/CardPicture';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

const show = (card, view = createRef()) => {
  render(<CardPicture card={card} ref={view} />);
  return view;
};

const native = type => screen.UNSAFE_queryAllByType(type).map(n => n.props);

test.each([
  ['ios', 3, '', { width: 360, height: 450 }],
  ['android', 2.625, 'file://', { width: 1080, height: 1350 }],
])(
  'on %s the card is laid out and captured at 1080×1350 pixels, into the cache',
  async (system, ratio, scheme, size) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
    const captured = `${DocumentDirectoryPath}/capture.png`;
    writeFileSync(captured, system);
    captureRef.mockResolvedValue(scheme + captured);
    const view = show(SAMPLE_CARDS.result);

    const file = await cardImage({ view, svg: '', name: 'result' });

    const { width, height } = StyleSheet.flatten(view.current.props.style);
    expect(width * ratio).toBeCloseTo(1080);
    expect(height * ratio).toBeCloseTo(1350);
    expect(view.current.props.collapsable).toBe(false);
    expect(captureRef).toHaveBeenLastCalledWith(view, {
      format: 'png',
      ...size,
    });
    expect(file).toMatchObject({ type: 'image/png', name: 'result.png' });
    expect(file.uri).toContain(`file://${CachesDirectoryPath}/`);
    expect(readFileSync(file.uri.slice(7), 'utf8')).toBe(system);
    expect(releaseCapture).toHaveBeenLastCalledWith(scheme + captured);

    await dropCardImages();
    expect(existsSync(file.uri.slice(7))).toBe(false);
  },
);

test('the native views get a name as typed, in the bundled font, and the photo', () => {
  const photo = 'data:image/png;base64,AA+/==';
  show(playerCard({ name: `<script>&"'&amp;` }, { photo }));

  expect(native('RNSVGTSpan').map(span => span.content)).toContain(
    `<script>&"'&amp;`,
  );
  expect(native('RNSVGText')[0].font).toMatchObject({
    fontFamily: 'Inter-ExtraBold',
    fontWeight: 800,
  });
  expect(native('RNSVGImage')).toMatchObject([
    { src: { uri: photo }, clipPath: 'photo' },
  ]);
});

test.each(Object.entries(SAMPLE_CARDS))(
  'react-native-svg takes every shape and line of the %s card',
  (_, card) => {
    const warn = jest.spyOn(console, 'warn');
    show(card);
    for (const name of ['Text', 'Rect', 'Circle', 'Ellipse', 'Path']) {
      const written = card.svg.split(`<${name.toLowerCase()} `).length - 1;
      expect(native(`RNSVG${name}`)).toHaveLength(written);
    }
    expect(warn).not.toHaveBeenCalled();
  },
);
