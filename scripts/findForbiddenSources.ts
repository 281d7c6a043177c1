import path from 'node:path';

const PHONE_SOURCE_PATTERN =
  /^(index\.js|App\.tsx|app\.json|package\.json)$|^(src|assets|node_modules|server\/contract)\//;
const TEST_OR_WEB_FILE_PATTERN = /^(src|server)\/.*\.(test|web)\.\w+$/;

/** Returns the entries of a source map's `sources` that a release bundle must not contain. */
export const findForbiddenSources = (sources: string[], projectDirectory: string): string[] =>
  sources
    // Metro names its generated modules, such as __prelude__, without a directory.
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(projectDirectory, source).replaceAll(path.sep, '/'))
    .filter(source => !PHONE_SOURCE_PATTERN.test(source) || TEST_OR_WEB_FILE_PATTERN.test(source));
