import { Resvg } from '@resvg/resvg-js';
import { drawResultCard } from '../src';
import { playerCard, sharedMatch } from './samples';

const [MAGENTA, CYAN] = ['#ff00ff', '#00ffff'];

const render = svg =>
  new Resvg(svg, { font: { loadSystemFonts: false } }).render();

/** A grey PNG with the given squares on it, as a `data:` address. */
const picture = (width, height, squares) => {
  const marks = squares.map(
    ([x, y, side, fill]) =>
      `<rect x="${x}" y="${y}" width="${side}" height="${side}" fill="${fill}"/>`,
  );
  const png = render(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="#777"/>${marks.join('')}</svg>`,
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

test('a tall portrait keeps its head on the player card', () => {
  const photo = picture(360, 640, [
    [120, 0, 120, MAGENTA],
    [120, 260, 120, CYAN],
  ]);
  const card = playerCard({ name: 'Nando' }, { photo });
  expect(areaOf(MAGENTA, card) / areaOf(CYAN, card)).toBeCloseTo(1, 1);
});
