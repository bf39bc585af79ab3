import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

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
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@bunkbell/core'),
});
