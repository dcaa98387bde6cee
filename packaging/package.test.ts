import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { clientOf } from '../server/test/support/client';
import { createLeague } from '../server/test/support/league';
import { environment, inRepository, output, scratchFolder } from './support';

const folder = scratchFolder();

const packed = async () => {
  const args = ['pack', '--silent', '--pack-destination', folder];
  return join(folder, (await output('npm', args, inRepository())).trim());
};

/** A repository of the files as they are now, committed or not. */
const gitUrl = async () => {
  const copy = join(folder, 'repository');
  const listed = await output(
    'git',
    ['ls-files', '-zco', '--exclude-standard'],
    inRepository(),
  );
  for (const file of listed.split('\0').filter(Boolean)) {
    if (existsSync(inRepository(file))) {
      cpSync(inRepository(file), join(copy, file));
    }
  }
  const author = ['-c', 'user.name=test', '-c', 'user.email=test@example.com'];
  for (const args of [
    ['init'],
    ['add', '.'],
    [...author, 'commit', '-m', 'Test'],
  ]) {
    await output('git', args, copy);
  }
  return `git+file://${copy}`;
};

// npm cannot install a workspace from git with --global: it prepares the clone over the target folder.
test.concurrent.each([
  ['npm pack', packed, ['--global'], 'bin'],
  ['a git URL', gitUrl, [], 'node_modules/.bin'],
])(
  'installed from %s, league-manager serves the API and the app',
  async (_name, source, flags, binFolder) => {
    const prefix = mkdtempSync(join(folder, 'prefix-'));
    const home = mkdtempSync(join(folder, 'home-'));
    const install = [
      'install',
      '--prefix',
      prefix,
      '--prefer-offline',
      '--no-audit',
    ];
    await output('npm', [...install, ...flags, await source()], prefix);

    const command = join(prefix, binFolder, 'league-manager');
    expect(await output(command, ['--help'], home)).toContain('DATA_DIR');

    const server = spawn(command, {
      cwd: home,
      env: {
        PATH: environment.PATH,
        HOME: home,
        PORT: '0',
        LOG_LEVEL: 'error',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    try {
      const [greeting] = await Promise.race([
        once(server.stdout, 'data'),
        exited,
      ]);
      const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(greeting);
      const nobody = clientOf(url);

      const [script] = /\/assets\/[^"]+\.js/.exec(
        await nobody.must('GET', '/'),
      );
      expect((await nobody.get(script)).headers.get('content-type')).toContain(
        'javascript',
      );

      const { token } = await nobody.must('POST', '/auth/signup', {
        email: 'sam@example.com',
        password: 'offside trap',
        displayName: 'Sam',
      });
      const { match } = await createLeague(clientOf(url, token));
      const card = await nobody.must('GET', `/m/${match.shareToken}/card.png`);
      expect(card.subarray(1, 4).toString()).toBe('PNG');
      expect(readdirSync(join(home, '.league-manager'))).not.toEqual([]);
    } finally {
      server.kill('SIGTERM');
    }
    expect(await exited).toEqual([0, null]);
  },
);
