// Builds everything that a release needs short of the native compilers, and checks what it holds.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve('build/release');
const PLATFORMS = ['android', 'ios'];
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

const runCommand = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });
const runReactNative = (...args) => runCommand('npx', 'react-native', ...args);
const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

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
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  const developmentFiles = readJson(`${bundlePath}.map`)
    .sources.map((source) => path.relative('.', source))
    .filter((source) => /^(dev|__tests__|node_modules\/react-native-web)\//.test(source));
  assert.deepEqual(developmentFiles, [], `${platform}: the bundle holds ${developmentFiles}`);

  // The flags are those of React Native's release builds.
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(HERMESC, ...flags, '-out', bytecodePath, bundlePath);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, no development file`);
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
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkBundle);
checkWheel();
