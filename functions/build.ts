import { build, type BuildOptions } from 'esbuild';
import path from 'node:path';

import { dependencies } from './package.json';

export const SHIPPED_ENTRY = path.join(__dirname, 'src/index.ts');

/** Bundles each entry, under its name, with all but the packages that a deployment installs. */
export const serverBundle = (entries: Record<string, string>, outdir: string): BuildOptions => ({
  entryPoints: entries,
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  sourcemap: true,
});

if (require.main === module) {
  void build(serverBundle({ index: SHIPPED_ENTRY }, path.join(__dirname, 'lib')));
}
