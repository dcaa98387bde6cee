import { clip, fitText, textWidth, type Font, type Room } from './measure';

/** Where the word starts in which `text` first differs from one of `others`. */
const partingPlace = (text: string, others: readonly string[]): number => {
  let place = 0;
  while (others.every(other => other[place] === text[place])) {
    place += 1;
  }
  return text.lastIndexOf(' ', place - 1) + 1 || place;
};

/**
 * Names that would be cut alike in `room` lose the middle that they share instead, such as
 * "Associação Atlé… Azul". The others come back as they are.
 */
export const keepApart = <Item extends { name: string }>(
  items: readonly Item[],
  face: Font['face'],
  room: Room,
): Item[] => {
  const font = { face, size: room.smallest };
  const cuts = items.map(({ name }) =>
    fitText(name, font, room).lines.join(' '),
  );
  return items.map((item, index) => {
    const { name } = item;
    const alike = items
      .map(other => other.name)
      .filter((other, at) => other !== name && cuts[at] === cuts[index]);
    const place = alike.length && partingPlace(name, alike);
    if (!place) {
      return item;
    }
    const endRoom = { ...room, lines: 1, width: room.width * 0.7 };
    const [ending] = keepApart(
      [name, ...alike].map(each => ({ name: each.slice(place) })),
      face,
      endRoom,
    );
    const end = ` ${clip(ending?.name ?? '', font, endRoom.width)}`;
    const start = clip(
      name.slice(0, place),
      font,
      room.width - textWidth(end, font),
    );
    return { ...item, name: start + end };
  });
};
