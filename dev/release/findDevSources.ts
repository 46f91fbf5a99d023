import path from 'node:path';

/** Returns the project's own `sourcePaths` that are in a dev/ directory, relative to `projectRoot`. */
export function findDevSources(sourcePaths: string[], projectRoot: string): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectRoot, sourcePath))
    .filter(relativePath => {
      const segments = relativePath.split(path.sep);
      return segments.includes('dev') && !segments.includes('node_modules');
    });
}
