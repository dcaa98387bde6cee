import escape from 'lodash-es/escape.js';
import kebabCase from 'lodash-es/kebabCase.js';
import memoize from 'lodash-es/memoize.js';

/** Finished markup. Users' text gets in only through `element` and `characters`. */
export type Markup = string;

const attributeText = (value: string | number): string =>
  typeof value === 'number'
    ? String(Math.round(value * 100) / 100)
    : escape(value);

const attributeName = memoize((name: string): string =>
  /^(viewBox|preserveAspectRatio|[a-z0-9]+)$/.test(name)
    ? name
    : kebabCase(name),
);

export const element = (
  name: string,
  attributes: Record<string, string | number>,
  ...children: Markup[]
): Markup => {
  const written = Object.entries(attributes)
    .map(([key, value]) => ` ${attributeName(key)}="${attributeText(value)}"`)
    .join('');
  return `<${name}${written}>${children.join('')}</${name}>`;
};

export const characters = (text: string): Markup => escape(text);
