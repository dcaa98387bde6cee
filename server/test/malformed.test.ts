import fc from 'fast-check';
import cloneDeep from 'lodash-es/cloneDeep.js';
import set from 'lodash-es/set.js';
import { RECORD_SCHEMAS } from '@league/rules';
import {
  addressOf,
  createWorld,
  ROUTE_TABLE,
  WEB_DIR,
} from './support/routeTable';
import { serverForTests } from './support/server';

const server = serverForTests({ WEB_DIR });

const SEED = 20270106;
const RUNS = 40;

const text = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '..',
    '-1',
    '1e999',
    'null',
    '__proto__',
    "' or 1=1",
    'x'.repeat(3000),
    '0000-00-00',
    '9999-12-31T23:59:59Z',
    '2026-02-30T10:00:00Z',
  ),
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^[a-z0-9]{24}$/),
);
const value = fc.oneof(
  text,
  fc.constantFrom(undefined, null, true, -1, 0.5, 2 ** 53, 1e308, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);
const inAddress = fc.oneof(
  text.map(each => encodeURIComponent(each.toWellFormed())),
  fc.constantFrom('%', '%ff', '%c0%80'),
);

/** The path of every value inside `data`, its own included. */
const pathsIn = (data, path) => [
  path,
  ...Object.entries(typeof data === 'object' ? (data ?? {}) : {}).flatMap(
    ([key, inner]) => pathsIn(inner, [...path, key]),
  ),
];

const spoiledJson = (parts, route) => {
  const optional = Object.keys(
    RECORD_SCHEMAS[route.split('/')[1]]?.shape ?? {},
  );
  const paths = [
    ...pathsIn(parts.body, ['body']),
    ...optional.map(field => ['body', field]),
  ];
  return fc.tuple(fc.constantFrom(...paths), value).map(([path, wrong]) => {
    const spoiled = set(cloneDeep(parts), path, wrong);
    return {
      ...spoiled,
      type: 'application/json',
      body: JSON.stringify(spoiled.body),
    };
  });
};

const spoiledForm = parts =>
  fc
    .tuple(
      fc.constantFrom('file', 'purpose', 'groupId', 'other'),
      fc.oneof(
        text,
        fc.uint8Array().map(bytes => new Blob([bytes])),
      ),
    )
    .map(([name, wrong]) => {
      const body = new FormData();
      parts.body.forEach((each, key) => body.set(key, each));
      body.set(name, wrong);
      return { ...parts, body };
    });

const unreadable = parts =>
  fc
    .record({
      type: fc.constantFrom(
        'application/json',
        'text/plain',
        'application/xml',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
        ';',
      ),
      body: fc.oneof(
        text,
        fc.uint8Array(),
        fc.constantFrom(
          '{"a":',
          '{"__proto__":{}}',
          '['.repeat(20_000),
          '--x\r\n',
        ),
      ),
    })
    .map(wrong => ({ ...parts, ...wrong }));

/** A well-formed request with one part of it spoiled. */
const spoiled = (route, parts) => {
  const isForm = parts.body instanceof FormData;
  const sendable =
    isForm || !parts.body
      ? parts
      : {
          ...parts,
          type: 'application/json',
          body: JSON.stringify(parts.body),
        };
  return fc.oneof(
    ...(parts.params ?? []).map((_, index) =>
      inAddress.map(wrong => ({
        ...sendable,
        params: parts.params.with(index, wrong),
      })),
    ),
    ...Object.keys(parts.query ?? { extra: 0 }).map(name =>
      text.map(wrong => ({
        ...sendable,
        query: { ...parts.query, [name]: wrong },
      })),
    ),
    ...(route.startsWith('GET') ? [] : [unreadable(parts)]),
    ...(parts.body
      ? [
          {
            weight: 6,
            arbitrary: isForm ? spoiledForm(parts) : spoiledJson(parts, route),
          },
        ]
      : []),
  );
};

test.each(ROUTE_TABLE)(
  '$route, row $#, answers malformed input without a 500',
  async row => {
    const { route, request } = row;
    const world = await createWorld(server);
    await fc.assert(
      fc.asyncProperty(spoiled(route, request(world)), async parts => {
        const [method, path] = addressOf(route, parts);
        const response = await fetch(server.url + path, {
          method,
          body: parts.body,
          headers: {
            authorization: `Bearer ${world.owner.token}`,
            accept: 'application/json',
            ...(parts.type && { 'content-type': parts.type }),
          },
        });
        const reply = await response.text();
        expect(response.status).toBeLessThan(500);
        if (!response.ok) {
          expect(JSON.parse(reply)).toMatchObject({
            code: expect.any(String),
            message: expect.any(String),
          });
        }
      }),
      {
        seed: SEED + ROUTE_TABLE.indexOf(row),
        numRuns: RUNS,
        endOnFailure: true,
      },
    );
  },
);
