import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const repository = join(__dirname, '../..');

const MOST_TRIES = 60;

/** Vite allows one build of a project at a time, so overlapping runs take turns. */
async function build(folder: string) {
  for (let tries = 1; ; tries += 1) {
    const { status, stderr } = spawnSync(
      'npm',
      ['run', '-s', 'build:web', '--', '--outDir', folder],
      { cwd: repository, encoding: 'utf8' },
    );
    if (status === 0) {
      return;
    }
    if (!stderr.includes('another Vite build') || tries === MOST_TRIES) {
      throw new Error(stderr);
    }
    await setTimeout(500 + Math.random() * 1000);
  }
}

/** Builds the browser app once per run. Every server that the run starts serves that build. */
export default async function buildApp() {
  const folder = mkdtempSync(join(tmpdir(), 'league-web-'));
  await build(folder);
  process.env.WEB_DIR = folder;
  return () => rmSync(folder, { recursive: true });
}
