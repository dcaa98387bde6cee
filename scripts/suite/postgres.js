const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { findProgram } = require('../findProgram');
const { root, run } = require('../run');
const { findOrInstall, installWithApt, isRoot } = require('./systemPackages');

const DEBIAN = '/usr/lib/postgresql';
const CONDA = path.join(root, '.cache/postgresql');
const BREW = 'postgresql@17';

const findInitdb = () =>
  findProgram(
    ['initdb'],
    [
      ...(fs.existsSync(DEBIAN) ? fs.readdirSync(DEBIAN) : []).map(
        version => `${DEBIAN}/${version}`,
      ),
      `/opt/homebrew/opt/${BREW}`,
      `/usr/local/opt/${BREW}`,
      CONDA,
    ].map(prefix => `${prefix}/bin`),
  );

const ensureInitdb = () =>
  findOrInstall(
    findInitdb,
    [
      () => installWithApt('postgresql'),
      () => run('brew', ['install', BREW]),
      () =>
        run('micromamba', [
          'create',
          '-qy',
          '-p',
          CONDA,
          '-c',
          'conda-forge',
          'postgresql',
        ]),
    ],
    'PostgreSQL could not be installed. Install it, or set TEST_DATABASE_URL.',
  );

async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
const idOfNobody = flag => Number(execFileSync('id', [flag, 'nobody']));

/** Calls `work` with the address of a cluster that is removed afterwards. */
exports.withPostgres = async work => {
  const programs = path.dirname(fs.realpathSync(ensureInitdb()));
  const cwd = fs.mkdtempSync(path.join(os.tmpdir(), 'league-postgres-'));
  const user = isRoot && { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
  if (user) {
    fs.chownSync(cwd, user.uid, user.gid);
  }
  const tool = (name, ...args) =>
    execFileSync(path.join(programs, name), ['-D', 'data', ...args], {
      cwd,
      ...user,
    });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k '' -c fsync=off -c max_connections=300`;
  tool(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  tool('pg_ctl', 'start', '-l', 'log', '-o', options);
  try {
    return await work(`postgres://postgres@127.0.0.1:${port}/postgres`);
  } finally {
    tool('pg_ctl', 'stop', '-m', 'immediate');
    fs.rmSync(cwd, { recursive: true });
  }
};
