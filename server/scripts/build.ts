import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

// es-toolkit is hundreds of small modules, which every new worker thread would otherwise load.
const BUNDLED_PACKAGES = ['@bunkbell/core', 'es-toolkit'];

const serverDirectory = path.resolve(import.meta.dirname, '..');
const manifest = JSON.parse(await readFile(path.join(serverDirectory, 'package.json'), 'utf8')) as {
  dependencies: Record<string, string>;
};

await build({
  absWorkingDir: serverDirectory,
  // Worker threads are separate entry points, emitted beside main.js.
  entryPoints: ['src/main.ts', 'src/admin*.ts', 'src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'error',
  external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)),
});
