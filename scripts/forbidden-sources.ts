import {relative, resolve} from 'node:path';

const FORBIDDEN_PATTERNS = [
  /^(dev|test|e2e|bench|scripts)\//,
  /^src\/.*\.test\.tsx?$/,
  /(^|\/)node_modules\/(tronweb|react-native-web)\//,
];

/** Returns the entries of a source map's `sources` that must not ship, relative to `projectRoot`. */
export function findForbiddenSources(
  sources: readonly string[],
  projectRoot: string,
): string[] {
  return sources
    .map(source => relative(projectRoot, resolve(projectRoot, source)))
    .filter(path => FORBIDDEN_PATTERNS.some(pattern => pattern.test(path)));
}
