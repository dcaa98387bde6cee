// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import sharp from 'sharp';

export const plainPicture = (background, width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background } });

export const pictureForm = (bytes, fields = {}, type = 'image/png') => {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), 'picture');
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  return form;
};

/** A picture's size, and the colour at any point of it. */
export const decode = async bytes => {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (x, y) => {
    const start = (y * info.width + x) * 4;
    return [...data.subarray(start, start + 4)];
  };
  /** How many pixels are within a few steps of a colour. */
  const count = rgb => {
    let found = 0;
    for (let start = 0; start < data.length; start += 4) {
      found += Number(
        Math.abs(data[start] - rgb[0]) < 8 &&
          Math.abs(data[start + 1] - rgb[1]) < 8 &&
          Math.abs(data[start + 2] - rgb[2]) < 8,
      );
    }
    return found;
  };
  return { width: info.width, height: info.height, at, count };
};
