import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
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

/** The export would also run the compiler's optimizer, which takes most of the time and refuses nothing more. */
const checkBytecode = (name: string, bundle: string) => {
  const host = `${process.platform}-${process.arch}`;
  const build = { 'linux-x64': 'linux64-bin', 'darwin-x64': 'osx-bin', 'darwin-arm64': 'osx-bin' }[host];
  if (!build) return console.log(`${name}: bytecode skipped, as Hermes's compiler is not run on ${host}`);
  const compiler = join(root, 'node_modules/hermes-compiler/hermesc', build, 'hermesc');
  execFileSync(compiler, ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle]);
  console.log(`${name}: compiles to Hermes bytecode`);
};

await import('../../server/build.ts');
checkBundle('server', join(root, 'server/dist'), 'server/src/main.ts', 'app');

await checkNativeSettings();

await expo('app', ['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', exportFolder]);
for (const platform of ['ios', 'android']) {
  const folder = join(exportFolder, '_expo/static/js', platform);
  checkBundle(platform, folder, 'app/index.ts', 'server');
  for (const map of sourceMapsIn(folder)) checkBytecode(platform, map.replace(/\.map$/, ''));
}
