import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<string, unknown>}>;
}

function readPackageJson(directory: string) {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function listNativeLibraries(): string[] {
  return Object.keys(readPackageJson('.').dependencies).filter(
    name =>
      name !== 'react-native' &&
      existsSync(join('node_modules', name, 'android')),
  );
}

function checkAutolinking(libraries: string[]): void {
  const config: AutolinkingConfig = JSON.parse(
    execFileSync('npx', ['react-native', 'config'], {encoding: 'utf8'}),
  );
  for (const name of libraries) {
    for (const platform of ['ios', 'android']) {
      if (!config.dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(`Autolinking: ${libraries.length} libraries on both platforms`);
}

function checkCodegen(libraries: string[]): void {
  const specNames: string[] = libraries
    .map(name => readPackageJson(join('node_modules', name)).codegenConfig)
    .filter(config => config !== undefined && !config.includesGeneratedCode)
    .map(config => config.name);
  const outputDirectory = mkdtempSync(join(tmpdir(), 'trellis-codegen-'));
  try {
    execFileSync(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    ]);
    const paths = readdirSync(outputDirectory, {
      recursive: true,
      encoding: 'utf8',
    });
    for (const specName of specNames) {
      if (!paths.some(path => path.includes(specName))) {
        throw new Error(`codegen wrote no file for ${specName}`);
      }
    }
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
  console.log(`Codegen: ${specNames.length} specs`);
}

const nativeLibraries = listNativeLibraries();
checkAutolinking(nativeLibraries);
checkCodegen(nativeLibraries);
