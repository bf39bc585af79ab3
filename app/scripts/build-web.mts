import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import sharp from 'sharp';
import { generateSW } from 'workbox-build';

// Exports the Expo project in the working directory as an installable web app that starts offline.
const OUTPUT_DIRECTORY = path.resolve('dist/web');
const ICON_PATH = path.resolve(import.meta.dirname, '../src/assets/icon.png');
const ICON_SIZES = [192, 512];
const COMPRESSIBLE_FILE = /\.(js|css|ttf|wasm)$/;
const MAX_PRECACHED_FILE_BYTES = 10 * 1024 * 1024;

const MANIFEST = {
  name: 'Bunkbell',
  start_url: '/app/',
  scope: '/app/',
  display: 'standalone',
  background_color: '#0B1C38',
  theme_color: '#0B1C38',
  icons: ICON_SIZES.map((size) => ({ src: `icon-${size}.png`, sizes: `${size}x${size}`, type: 'image/png' })),
};
const HEAD_TAGS = [
  '<link rel="manifest" href="/app/manifest.json">',
  '<link rel="apple-touch-icon" href="/app/icon-192.png">',
  '<script src="/app/register-service-worker.js" defer></script>',
];
const REGISTRATION_SCRIPT =
  "addEventListener('load', () => navigator.serviceWorker?.register('/app/service-worker.js'));";

function getOutputPath(fileName: string): string {
  return path.join(OUTPUT_DIRECTORY, fileName);
}

async function addInstallationFiles(): Promise<void> {
  const html = await readFile(getOutputPath('index.html'), 'utf8');
  await Promise.all([
    writeFile(getOutputPath('index.html'), html.replace('</head>', `${HEAD_TAGS.join('')}</head>`)),
    writeFile(getOutputPath('manifest.json'), JSON.stringify(MANIFEST)),
    writeFile(getOutputPath('register-service-worker.js'), REGISTRATION_SCRIPT),
    ...ICON_SIZES.map((size) =>
      sharp(ICON_PATH)
        .resize(size)
        .toFile(getOutputPath(`icon-${size}.png`)),
    ),
  ]);
  // Without `skipWaiting`, a new release waits until the user accepts it or closes the app.
  await generateSW({
    swDest: getOutputPath('service-worker.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // The default ignores node_modules, which is part of the exported path of every library asset.
    globIgnores: ['metadata.json'],
    navigateFallback: '/app/index.html',
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
}

async function compressFile(filePath: string): Promise<void> {
  const bytes = await readFile(filePath);
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };
  await writeFile(`${filePath}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(bytes, brotliOptions));
}

execSync('npx expo export --platform web --output-dir dist/web', {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
await addInstallationFiles();
if (process.argv.includes('--compress')) {
  const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(
    fileNames.filter((name) => COMPRESSIBLE_FILE.test(name)).map((name) => compressFile(getOutputPath(name))),
  );
}
