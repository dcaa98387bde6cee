import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import omitBy from 'lodash-es/omitBy.js';

export const inRepository = (...path) => join(__dirname, '..', ...path);

export const read = (...path) => readFileSync(inRepository(...path), 'utf8');

/** A user's environment: without what Jest and `npm run` add for this checkout. */
export const environment = {
  ...omitBy(process.env, (_value, name) =>
    /^(NODE_ENV|JEST_|npm_(package|lifecycle|config_(local_prefix|loglevel)))/.test(
      name,
    ),
  ),
  PATH: process.env.PATH.split(delimiter)
    .filter(folder => !folder.includes('node_modules'))
    .join(delimiter),
};

/** What a program printed. It must succeed. */
export const output = async (program, args, cwd = inRepository('app')) => {
  // Where SQLite must be compiled, this makes it several times quicker.
  const env = { ...environment, CFLAGS: '-O0', CXXFLAGS: '-O0' };
  const options = { cwd, env, maxBuffer: 1e8 };
  return (await promisify(execFile)(program, args, options)).stdout;
};

export const reactNative = (...args) =>
  output(process.execPath, [
    inRepository('node_modules/react-native/cli.js'),
    ...args,
  ]);

/** A folder that is removed after the tests of the file. */
export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'league-packaging-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
};
