const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { root } = require('./run');

const SHARED = [
  'package-lock.json',
  'scripts/build.js',
  'rules/src',
  'cards/src',
];

const TARGETS = [
  {
    name: 'the app',
    output: 'app/dist',
    sources: [
      'cards/fonts',
      'app/App.tsx',
      'app/app.json',
      'app/src',
      'app/web',
      'app/tailwind.config.js',
      'app/vite.config.mjs',
    ],
    build: async () => {
      const { build } = await import('vite');
      const configFile = path.join(root, 'app/vite.config.mjs');
      process.env.NODE_ENV = 'production';
      await build({ configFile, logLevel: 'warn' });
    },
  },
  {
    name: 'the server',
    output: 'server/dist',
    sources: ['server/src', 'package.json'],
    build: () =>
      require('esbuild').build({
        absWorkingDir: root,
        entryPoints: ['server/src/main.ts'],
        outdir: 'server/dist',
        bundle: true,
        banner: { js: '#!/usr/bin/env node' },
        platform: 'node',
        target: 'node20',
        // Our own workspaces are bundled. Libraries are loaded from node_modules.
        packages: 'external',
        alias: { '@league/rules': './rules', '@league/cards': './cards' },
      }),
  },
];

const filesIn = source =>
  fs.statSync(source).isDirectory()
    ? fs.readdirSync(source).flatMap(name => filesIn(path.join(source, name)))
    : [source];

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(name => filesIn(path.join(root, name)))) {
    hash.update(path.relative(root, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildIfChanged({ name, output, sources, build }) {
  const stamp = path.join(root, output, '.sources');
  const current = fingerprint([...SHARED, ...sources]);
  if (!fs.existsSync(stamp) || fs.readFileSync(stamp, 'utf8') !== current) {
    console.error(`Building ${name}.`);
    await build();
    fs.writeFileSync(stamp, current);
  }
}

exports.buildIfChanged = buildIfChanged;

/** Builds the browser app and the server, each only when its sources have changed. */
exports.build = async () => {
  for (const target of TARGETS) {
    await buildIfChanged(target);
  }
};
