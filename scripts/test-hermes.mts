import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

import {transformSync} from '@babel/core';
import {buildSync} from 'esbuild';

import {findHermesBinary} from './hermes-binary';

const SCRIPT_PATH = '.cache/hermes-cases.js';

/** This VM is older than the app's Hermes and rejects its bytecode, so it gets ES5 source with BigInt. */
function writeScript(): void {
  const {outputFiles} = buildSync({
    entryPoints: ['test/hermes/run-hermes-cases.ts'],
    bundle: true,
    conditions: ['react-native'],
    // Like Metro, prefer a package's React Native build to its browser build.
    platform: 'neutral',
    mainFields: ['react-native', 'module', 'main'],
    format: 'iife',
    target: 'es2020',
    write: false,
  });
  const result = transformSync(outputFiles.map(file => file.text).join(''), {
    babelrc: false,
    compact: false,
    configFile: false,
    presets: [
      // The excluded transform emits Math.pow, which throws for a BigInt.
      ['@babel/preset-env', {exclude: ['transform-exponentiation-operator']}],
    ],
    sourceType: 'script',
  });
  mkdirSync(dirname(SCRIPT_PATH), {recursive: true});
  writeFileSync(SCRIPT_PATH, result?.code ?? '');
}

const hermesPath = findHermesBinary('node_modules/hermes-engine-cli', 'hermes');
writeScript();
const output = execFileSync(hermesPath, ['-w', SCRIPT_PATH], {
  encoding: 'utf8',
});
console.log(output);
// The VM exits with 0 after a rejected or unsettled promise.
if (/^FAIL /m.test(output) || !output.endsWith('DONE\n')) {
  process.exitCode = 1;
}
