// Builds everything that a release needs short of the native compilers, and checks what it holds.
// With --update-licenses, it rewrites the licence notices to match the bundles.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectLicenseNotices } from './license-notices.mjs';

const OUTPUT_DIRECTORY = path.resolve('build/release');
const LICENSES_PATH = 'src/assets/licenses.json';
const MAX_BYTECODE_BYTES = 4_500_000;
const PLATFORMS = ['android', 'ios'];
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

const runCommand = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });
const runReactNative = (...args) => runCommand('npx', 'react-native', ...args);
const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

const getBundlePath = (platform) => path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
const listBundledFiles = (platform) =>
  readJson(`${getBundlePath(platform)}.map`).sources.map((source) => path.relative('.', source));

// Android and the About screen read the version from app.json. Xcode needs its own copy.
const checkVersion = () => {
  const { version } = readJson('app.json');
  const project = readFileSync('ios/GocTom.xcodeproj/project.pbxproj', 'utf8');
  const iosVersions = [...new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g))];
  assert.deepEqual(iosVersions, [version], `MARKETING_VERSION is ${iosVersions}, not ${version}`);
};

const checkAutolinking = () => {
  const nativePackages = Object.keys(readJson('package.json').dependencies).filter(
    (name) => name !== 'react-native' && readdirSync(`node_modules/${name}`).includes('android'),
  );
  const { dependencies } = JSON.parse(runReactNative('config'));
  for (const platform of PLATFORMS) {
    const unlinked = nativePackages.filter((name) => !dependencies[name]?.platforms[platform]);
    assert.deepEqual(unlinked, [], `${platform}: packages are not autolinked: ${unlinked}`);
    console.log(`${platform}: ${nativePackages.length} native packages autolinked`);
  }
};

const checkCodegen = (platform) => {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNative('codegen', '--platform', platform, '--outputPath', outputPath);
  const headerCount = readdirSync(outputPath, { recursive: true }).filter((fileName) =>
    fileName.endsWith('.h'),
  ).length;
  assert.ok(headerCount > 0, `${platform}: codegen wrote no header to ${outputPath}`);
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
};

const checkBundle = (platform) => {
  const bundlePath = getBundlePath(platform);
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${bundlePath}.assets`,
  );
  const developmentFiles = listBundledFiles(platform).filter((source) =>
    /^(dev|__tests__|node_modules\/react-native-web)\//.test(source),
  );
  assert.deepEqual(developmentFiles, [], `${platform}: the bundle holds ${developmentFiles}`);

  // The flags are those of React Native's release builds.
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(HERMESC, ...flags, '-out', bytecodePath, bundlePath);
  const { size } = statSync(bytecodePath);
  assert.ok(size < MAX_BYTECODE_BYTES, `${platform}: ${size} bytes exceed ${MAX_BYTECODE_BYTES}`);
  const megabytes = (size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, no development file`);
};

const checkLicenses = () => {
  const notices = collectLicenseNotices(PLATFORMS.flatMap(listBundledFiles));
  const noticesText = `${JSON.stringify(notices, null, 2)}\n`;
  if (process.argv.includes('--update-licenses')) writeFileSync(LICENSES_PATH, noticesText);
  assert.ok(
    readFileSync(LICENSES_PATH, 'utf8') === noticesText,
    `${LICENSES_PATH} is out of date: run npm run check:release -- --update-licenses`,
  );
  console.log(`licences: ${notices.length} notices cover every bundled package`);
};

const checkWheel = () => {
  runCommand('poetry', '-C', 'server', 'build', '--format=wheel', `--output=${OUTPUT_DIRECTORY}`);
  const wheelName = readdirSync(OUTPUT_DIRECTORY).find((fileName) => fileName.endsWith('.whl'));
  const contentDirectory = path.join(OUTPUT_DIRECTORY, 'wheel');
  const wheelPath = path.join(OUTPUT_DIRECTORY, wheelName);
  runCommand('server/.venv/bin/python', '-m', 'zipfile', '--extract', wheelPath, contentDirectory);
  const packages = readdirSync(contentDirectory).filter((name) => !name.endsWith('.dist-info'));
  assert.deepEqual(packages, ['goctom'], `${wheelName} holds the packages ${packages}`);
  console.log(`server: ${wheelName} holds only the goctom package`);
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkVersion();
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkBundle);
checkLicenses();
checkWheel();
