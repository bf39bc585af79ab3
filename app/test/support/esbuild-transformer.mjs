import { transformSync } from 'esbuild';

export default {
  process: (source, filePath, { transformerConfig: { platform } }) =>
    transformSync(source, {
      sourcefile: filePath,
      loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      sourcemap: true,
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    }),
};
