import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join} from 'node:path';

import {findForbiddenSources} from './forbidden-sources';
import {findHermesBinary} from './hermes-binary';

const OUTPUT_DIRECTORY = 'dist';

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1_000_000).toFixed(2)} MB`;
}

function bundlePlatform(platform: string, compilerPath: string): string {
  const platformDirectory = join(OUTPUT_DIRECTORY, platform);
  const bundlePath = join(platformDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(platformDirectory, 'main.hbc');
  mkdirSync(platformDirectory, {recursive: true});

  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${platformDirectory}`,
      // Passes on options such as --max-workers.
      ...process.argv.slice(2),
    ],
    {stdio: 'inherit'},
  );

  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = findForbiddenSources(sources, process.cwd());
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development code:\n${forbiddenSources.join('\n')}`,
    );
  }

  execFileSync(
    compilerPath,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  return `${platform}: ${formatFileSize(bundlePath)} minified, ${formatFileSize(bytecodePath)} of bytecode`;
}

const hermescPath = findHermesBinary(
  'node_modules/hermes-compiler/hermesc',
  'hermesc',
);
rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
const summaries = ['ios', 'android'].map(platform =>
  bundlePlatform(platform, hermescPath),
);
console.log(summaries.join('\n'));
