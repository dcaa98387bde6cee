import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildIfChanged } from '../../../scripts/build';
import { root } from '../../../scripts/run';
import type { Platform } from '../harness/models';

const SOURCES = [
  'app/App.tsx',
  'app/index.js',
  'app/src',
  'app/babel.config.js',
  'app/metro.config.js',
  'app/tailwind.config.js',
  'packaging/bundles/release',
];

const folderOf = (platform: Platform): string => `.cache/bundles/${platform}`;

/** Its source map lies beside it. */
export const bundlePath = (platform: Platform): string =>
  join(root, folderOf(platform), 'index.js');

/** Bundles the app, or another `entry`, as for a release. */
export function runMetro(
  platform: Platform,
  entry = 'index.js',
  bundle = bundlePath(platform),
): void {
  const workers = process.env.METRO_WORKERS;
  mkdirSync(dirname(bundle), { recursive: true });
  execFileSync(
    process.execPath,
    [
      ...[join(root, 'node_modules/react-native/cli.js'), 'bundle'],
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', entry, '--bundle-output', bundle],
      ...['--sourcemap-output', `${bundle}.map`],
      ...['--config', join(__dirname, 'metro.config.js')],
      ...(workers ? ['--max-workers', workers] : []),
    ],
    { cwd: join(root, 'app'), env: { ...process.env, NODE_ENV: 'production' } },
  );
}

/** Makes the release bundle, unless the last one is of the same sources. */
export const makeBundle = (platform: Platform): Promise<void> =>
  buildIfChanged({
    name: `the ${platform} bundle`,
    output: folderOf(platform),
    sources: SOURCES,
    build: () => runMetro(platform),
  });
