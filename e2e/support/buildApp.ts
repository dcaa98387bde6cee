import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const repository = join(__dirname, '../..');

/** Builds the browser app once per run. Every server that the run starts serves that build. */
export default function buildApp() {
  const folder = mkdtempSync(join(tmpdir(), 'league-web-'));
  execFileSync(
    'npm',
    ['run', '-s', 'build:web', '--', '--outDir', folder, '--logLevel', 'warn'],
    { cwd: repository, stdio: 'inherit' },
  );
  process.env.WEB_DIR = folder;
  return () => rmSync(folder, { recursive: true });
}
