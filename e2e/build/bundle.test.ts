import { mkdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../dev/seed/demoPeople';
import { expo, ROOT } from './expo';

const BACKEND = 'https://backend.example';
const COLD_EXPORT_MS = 10 * 60_000;

// Metro caches a file with the address already in it, so this export gets a cache of its own.
const CACHE_FOLDER = path.join(tmpdir(), 'plumlet-bundle-test');
const SCRATCH_FOLDER = path.join(ROOT, '.expo/bundle-test');
const OUTPUT = path.join(SCRATCH_FOLDER, 'output');

const read = (file) => readFileSync(path.join(OUTPUT, file), 'utf8');

/** Minifying and bytecode change nothing that these tests look at, and would take most of the time. */
function exportRelease(apiUrl, output) {
  mkdirSync(CACHE_FOLDER, { recursive: true });
  const options = ['--no-minify', '--no-bytecode', '--source-maps', '--dump-assetmap'];
  return expo(['export', ...options, '--output-dir', output], {
    NODE_ENV: 'production',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
    TMPDIR: CACHE_FOLDER,
  });
}

beforeAll(() => exportRelease(BACKEND, OUTPUT), COLD_EXPORT_MS);

describe.each(['ios', 'android'])('the %s release', (platform) => {
  let code;
  let files;
  let ownFiles;

  beforeAll(() => {
    const { bundle } = JSON.parse(read('metadata.json')).fileMetadata[platform];
    const { sources, sourcesContent } = JSON.parse(read(`${bundle}.map`));
    code = read(bundle);
    files = sources.map((name, index) => ({ name, text: sourcesContent[index] }));
    ownFiles = files.filter(({ name }) => name.startsWith('/') && !name.includes('/node_modules/'));
  });

  it('is made of the app and core alone', () => {
    const tops = new Set(ownFiles.map(({ name }) => name.split('/')[1]));

    expect(tops).toEqual(new Set(['index.ts', 'App.tsx', 'src', 'core']));
  });

  it('holds no test and no helper of one', () => {
    const tests = ownFiles.map(({ name }) => name).filter((name) => /[./]test[./]/.test(name));

    expect(tests).toEqual([]);
  });

  // One import that Paper's Babel plugin doesn't know, such as `MD3LightTheme`, brings in all of it.
  it('leaves out the parts of Paper that it doesn’t use', () => {
    const unused = files.filter(({ name }) => /react-native-paper\/.*\/DataTable\//.test(name));

    expect(unused.map(({ name }) => name)).toEqual([]);
  });

  it('holds no test login', () => {
    const logins = [DEMO_PASSWORD, ...Object.values(DEMO_PEOPLE).map(({ email }) => email)];

    expect(logins.filter((login) => code.includes(login))).toEqual([]);
  });

  it('holds the address that it was built with', () => {
    expect(code.includes(BACKEND)).toBe(true);
  });

  it('names no other host in its own code', () => {
    const addresses = ownFiles.flatMap(
      ({ text }) => text.match(/(https?|wss?):\/\/[\w./-]+/g) ?? [],
    );

    // This one is the name of a format, and is never fetched.
    expect(new Set(addresses)).toEqual(new Set(['http://www.w3.org/2000/svg']));
  });
});

it('carries only the fonts that it uses', () => {
  const assets = Object.values(JSON.parse(read('assetmap.json')));

  const fonts = assets.filter(({ type }) => type !== 'png').map(({ name }) => name);

  expect(new Set(fonts)).toEqual(
    new Set([
      'Ionicons',
      'MaterialCommunityIcons',
      'Literata_400Regular',
      'Literata_400Regular_Italic',
      'Literata_600SemiBold',
      'Montserrat_400Regular',
      'Montserrat_500Medium',
      'Montserrat_600SemiBold',
      'Montserrat_700Bold',
    ]),
  );
});

it.each([
  ['no address', ''],
  ['an address without TLS', 'http://backend.example'],
])('refuses to build a release with %s for the server', async (_fault, apiUrl) => {
  const building = exportRelease(apiUrl, path.join(SCRATCH_FOLDER, 'refused'));

  await expect(building).rejects.toThrow('Set EXPO_PUBLIC_API_URL');
});
