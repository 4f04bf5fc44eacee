// Builds both release bundles, checks their contents and size, and compiles them with hermesc.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BUNDLE_BYTES = 4_500_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|server)\/|^src\/.*\.test\.|^node_modules\/react-(dom|native-web)\//;
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform, bundlePath) {
  const options = {
    platform,
    'entry-file': 'index.js',
    dev: false,
    minify: true,
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const optionArguments = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...optionArguments],
    {
      env: {PREEN_API_URL: 'https://api.preen.example', ...process.env},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function listForbiddenSources(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
}

function compileBundle(bundlePath) {
  const hermescPath = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  execFileSync(
    hermescPath,
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    {stdio: 'inherit'},
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  buildBundle(platform, bundlePath);
  compileBundle(bundlePath);

  const {size} = statSync(bundlePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB minified, compiled with hermesc`,
  );
  assert.deepEqual(
    listForbiddenSources(bundlePath),
    [],
    `${bundlePath} contains development code`,
  );
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `${bundlePath} (${size} bytes) exceeds ${MAX_BUNDLE_BYTES} bytes`,
  );
}
