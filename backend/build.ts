import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import packageJson from './package.json';

rmSync('dist', { recursive: true, force: true });

await build({
  // Each top-level command and each child-process module is an entry point.
  entryPoints: ['src/main.ts', 'src/setPlanStatus.ts', 'src/workers/*Worker.ts'],
  outbase: 'src',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The core workspace is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@finish-tally/core'),
});
