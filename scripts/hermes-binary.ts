import {join} from 'node:path';

/** Both Hermes packages have these directories. macOS runs x64 binaries through Rosetta. */
const BINARY_DIRECTORIES: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

export function findHermesBinary(
  packageDirectory: string,
  binaryName: string,
): string {
  const host = `${process.platform}-${process.arch}`;
  const binaryDirectory = BINARY_DIRECTORIES[host];
  if (binaryDirectory === undefined) {
    const supportedHosts = Object.keys(BINARY_DIRECTORIES).join(', ');
    throw new Error(
      `${packageDirectory} has no ${binaryName} binary for ${host}; run this script on one of ${supportedHosts}`,
    );
  }
  return join(packageDirectory, binaryDirectory, binaryName);
}
