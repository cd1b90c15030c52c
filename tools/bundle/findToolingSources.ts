const TOOLING_PATH = /(^|\/)(dev|test)\/|\.test\.tsx?$|^core\/src\/node\//;

/** Returns the project's files that must not ship. `sourcePaths` are relative to the project's root. */
export function findToolingSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .map((sourcePath) => sourcePath.replaceAll('\\', '/'))
    .filter((sourcePath) => !sourcePath.includes('node_modules/') && TOOLING_PATH.test(sourcePath));
}
