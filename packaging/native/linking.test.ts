import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../app/package.json';
import { inRepository, reactNative, read, scratchFolder } from '../support';

const manifestOf = name =>
  JSON.parse(read('node_modules', name, 'package.json'));

const nativeLibraries = Object.keys(dependencies).filter(name => {
  const folder = inRepository('node_modules', name);
  return (
    name !== 'react-native' &&
    existsSync(folder) &&
    readdirSync(folder).some(file => file.endsWith('.podspec'))
  );
});
const folder = scratchFolder();

test('autolinking finds our projects and every native library on both platforms', async () => {
  const config = JSON.parse(await reactNative('config'));
  expect(config.project.android.packageName).toBe('com.leaguemanager');
  expect(config.project.ios.xcodeProject.name).toMatch(/^LeagueManager\./);
  expect(nativeLibraries).toContain('@nozbe/watermelondb');

  for (const name of nativeLibraries) {
    const { ios, android } = config.dependencies[name].platforms;
    const paths = [ios.podspecPath, android.sourceDir];
    expect(paths.filter(path => !existsSync(path))).toEqual([]);
    expect(android.packageInstance).toMatch(/^new \w+Package\(/);
  }
});

test.each(['android', 'ios'])(
  "codegen writes every library's interface for %s",
  async platform => {
    const target = join(folder, platform);
    await reactNative(
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      target,
    );
    const written = readdirSync(target, { recursive: true }).join('\n');

    const expected = nativeLibraries
      .map(name => manifestOf(name).codegenConfig)
      .filter(config => config && !config.includesGeneratedCode);
    expect(expected.length).toBeGreaterThan(5);
    for (const { name } of expected) {
      expect(written).toContain(name);
    }
  },
);
