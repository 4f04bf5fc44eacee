// Fails unless autolinking finds, on both platforms, every dependency that has native code.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';

function hasNativeCode(packageName) {
  return readdirSync(`node_modules/${packageName}`).some(
    fileName => fileName === 'android' || fileName.endsWith('.podspec'),
  );
}

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
const nativePackageNames = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);
const config = JSON.parse(
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'config',
  ]),
);

for (const platform of ['ios', 'android']) {
  const unlinkedNames = nativePackageNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  assert.deepEqual(
    unlinkedNames,
    [],
    `Not linked on ${platform}: ${unlinkedNames}`,
  );
}
console.log(
  `${nativePackageNames.length} native modules are linked on iOS and Android`,
);
