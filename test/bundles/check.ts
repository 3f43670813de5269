import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { expo } from '../support/expoCli.ts';
import { checkNativeSettings } from './nativeSettings.ts';

const root = resolve(import.meta.dirname, '../..');
const exportFolder = join(root, 'app/.cache/bundles');

const sourceMapsIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .map((name) => join(folder, name));

/** The files that went into a bundle, from the repository's root. Metro's paths start there, esbuild's at the map. */
const sourcesOf = (map: string): string[] =>
  JSON.parse(readFileSync(map, 'utf8')).sources.map((source: string) =>
    relative(root, source.startsWith(root) ? source : join(source.startsWith('/') ? root : dirname(map), source))
      .split(sep)
      .join('/'),
  );

const checkBundle = (name: string, folder: string, entry: string, otherSide: string) => {
  const sources = sourceMapsIn(folder).flatMap(sourcesOf);
  assert(sources.includes(entry), `The ${name} source map does not list ${entry}`);
  const foreign = new RegExp(
    `^(node_modules/@pleat/)?(dev|test|bench|${otherSide})/|^(app|core|server)/.*\\.test\\.tsx?$`,
  );
  assert.deepEqual(
    sources.filter((source) => foreign.test(source)),
    [],
    `The ${name} bundle holds files that must not ship`,
  );
  console.log(`${name}: ${sources.length} files, none from dev/, test/, bench/ or ${otherSide}/`);
};

await import('../../server/build.ts');
checkBundle('server', join(root, 'server/dist'), 'server/src/main.ts', 'app');

await checkNativeSettings();

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
await expo('app', ['export', '--source-maps', '--output-dir', exportFolder, ...bytecode]);
for (const platform of ['ios', 'android']) {
  checkBundle(platform, join(exportFolder, '_expo/static/js', platform), 'app/index.ts', 'server');
}
