import { Resvg } from '@resvg/resvg-js';
import { contrast, drawResultCard } from '../src';
import { playerCard, sharedMatch } from './samples';

const [MAGENTA, CYAN] = ['#ff00ff', '#00ffff'];

const render = svg =>
  new Resvg(svg, { font: { loadSystemFonts: false } }).render();

/** A PNG with the given squares on it, as a `data:` address. */
const picture = (width, height, squares, ground = '#777') => {
  const marks = squares.map(
    ([x, y, side, fill]) =>
      `<rect x="${x}" y="${y}" width="${side}" height="${side}" fill="${fill}"/>`,
  );
  const png = render(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="${ground}"/>${marks.join('')}</svg>`,
  ).asPng();
  return `data:image/png;base64,${png.toString('base64')}`;
};

const areaOf = (color, card) => {
  const { pixels } = render(card.svg);
  const wanted = parseInt(color.slice(1), 16);
  let area = 0;
  for (let at = 0; at < pixels.length; at += 4) {
    area += Number(pixels.readUIntBE(at, 3) === wanted);
  }
  return area;
};

test.each([
  ['wide', 600, 200],
  ['tall', 400, 600],
  ['square', 500, 500],
])('a %s crest keeps its corners on the result card', (_, width, height) => {
  const home = picture(width, height, [
    [0, 0, 80, MAGENTA],
    [width - 80, height - 80, 80, MAGENTA],
    [width / 2 - 40, height / 2 - 40, 80, CYAN],
  ]);
  const card = drawResultCard(sharedMatch([]), { home });
  expect(areaOf(MAGENTA, card) / areaOf(CYAN, card)).toBeGreaterThan(1.8);
});

test.each(['#ffffff', '#000000'])(
  'a crest drawn only in %s stands out from what shows through it',
  color => {
    const draw = squares =>
      drawResultCard(sharedMatch([]), {
        home: picture(500, 500, squares, 'none'),
      });
    const [bare, marked] = [[], [[100, 100, 300, color]]].map(
      squares => render(draw(squares).svg).pixels,
    );
    const hexAt = (pixels, at) => `#${pixels.toString('hex', at, at + 3)}`;
    let clear = 0;
    for (let at = 0; at < bare.length; at += 4) {
      if (bare.readUInt32BE(at) !== marked.readUInt32BE(at)) {
        clear += Number(contrast(hexAt(bare, at), hexAt(marked, at)) > 2);
      }
    }
    expect(clear).toBeGreaterThan(9000);
  },
);

test('a tall portrait keeps its head on the player card', () => {
  const photo = picture(360, 640, [
    [120, 0, 120, MAGENTA],
    [120, 260, 120, CYAN],
  ]);
  const card = playerCard({ name: 'Nando' }, { photo });
  expect(areaOf(MAGENTA, card) / areaOf(CYAN, card)).toBeCloseTo(1, 1);
});
