import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import metro from '../../app/metro.config';
import { colors } from '../../cards/src/tokens.json';
import { hermesProgram } from '../../scripts/suite/hermes';
import { bundlePath, makeBundle } from '../bundles/release/bundle';
import { output, scratchFolder } from '../support';

const LARGEST_BYTES = 5_500_000;
const folder = scratchFolder();

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const bundle = bundlePath(platform);
  let sources;

  beforeAll(async () => {
    await makeBundle(platform);
    sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources;
  });

  const matching = pattern => sources.filter(source => pattern.test(source));

  test('compiles for Hermes to less than 5.5 MB', async () => {
    const bytecode = join(folder, `${platform}.hbc`);
    const hermesc = hermesProgram('hermes-compiler/hermesc', 'hermesc');
    await output(hermesc.program, [
      ...hermesc.args,
      '-w',
      '-emit-binary',
      // As both release builds do.
      ...['-O', '-output-source-map'],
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

test('only a development build may have an address that is not https', () => {
  const resolving = (dev, serverAddress) => () => {
    const filePath = join(folder, 'app.json');
    writeFileSync(filePath, JSON.stringify({ serverAddress }));
    const resolveRequest = () => ({ type: 'sourceFile', filePath });
    metro.resolver.resolveRequest({ dev, resolveRequest }, './app.json', 'ios');
  };
  expect(resolving(false, 'http://localhost:3000')).toThrow(/app\.json.*https/);
  expect(resolving(true, 'http://localhost:3000')).not.toThrow();
  expect(resolving(false, 'https://league.example.com')).not.toThrow();
});
