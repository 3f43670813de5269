import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';

/** core is TypeScript source, so it goes into the bundle. Every other package is loaded from node_modules. */
const packagesStayOutside: Plugin = {
  name: 'packages-stay-outside',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@pleat/') ? undefined : { external: true },
    ),
};

await rm(join(import.meta.dirname, 'dist'), { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['./src/main.ts', './src/**/*.child.ts', './src/**/*.command.ts'],
  outbase: 'src',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'warning',
  plugins: [packagesStayOutside],
});
