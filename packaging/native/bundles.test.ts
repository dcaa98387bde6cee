import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { colors } from '../../cards/src/tokens.json';
import { inRepository, output, reactNative, scratchFolder } from '../support';

const LARGEST_BYTES = 5_500_000;
const HERMES_FOLDER = { darwin: 'osx', linux: 'linux64', win32: 'win64' };
const hermesc = inRepository(
  `node_modules/hermes-compiler/hermesc/${HERMES_FOLDER[process.platform]}-bin/hermesc`,
);
const folder = scratchFolder();

// The flags that each platform's own release build passes.
describe.each([
  ['android', ['-O', '-output-source-map']],
  ['ios', ['-O']],
])('the %s release bundle', (platform, hermesFlags) => {
  const bundle = join(folder, `${platform}.js`);
  let sources;

  beforeAll(async () => {
    await reactNative(
      'bundle',
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', 'index.js', '--bundle-output', bundle],
      ...['--sourcemap-output', `${bundle}.map`],
    );
    sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources;
  });

  const matching = pattern => sources.filter(source => pattern.test(source));

  test('compiles for Hermes to less than 5.5 MB', async () => {
    const bytecode = `${bundle}.hbc`;
    await output(hermesc, [
      '-w',
      '-emit-binary',
      ...hermesFlags,
      '-out',
      bytecode,
      bundle,
    ]);
    const { size } = statSync(bytecode);
    process.stdout.write(`${platform}: ${size} bytes of bytecode\n`);
    expect(size).toBeLessThan(LARGEST_BYTES);
  });

  test('holds the phone modules and nothing of the browser or the server', () => {
    expect(matching(/device\/tokenStore\.ts$/)).toHaveLength(1);
    expect(matching(/watermelondb\/adapters\/sqlite\/index\.js$/)).toHaveLength(
      1,
    );
    expect(
      matching(
        /\.web\.tsx?$|\/(react-native-web|react-dom|lokijs|app\/web|server\/src)\//,
      ),
    ).toEqual([]);
  });

  test('has its class names compiled to styles', () => {
    const style = /"bg-card": \{\s*"backgroundColor": "(#\w+)"/;
    expect(style.exec(readFileSync(bundle, 'utf8'))?.[1]).toBe(colors.card);
  });

  test('leaves out the parts of libraries that the app never calls', () => {
    expect(
      matching(
        /\/moment\/|\/lodash\/lodash\.js|\/lodash-es\/lodash\.js|\/locales\/(?!en\.)|\/icons\/index\./,
      ),
    ).toEqual([]);
  });
});
