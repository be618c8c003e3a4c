import { build } from 'esbuild';
import express, { type Handler } from 'express';

import { fromRoot } from '../process/root';
import type { Stack } from './layout';

/** Bundles a script of dev/ for the browser, with its styles and fonts, and serves the result. */
export async function browserFiles(stack: Stack, ...entries: string[]): Promise<Handler> {
  const outdir = stack.file('browser');
  await build({
    entryPoints: entries.map((entry) => fromRoot(entry)),
    outdir,
    bundle: true,
    minify: true,
    loader: { '.html': 'copy', '.ttf': 'file' },
  });
  return express.static(outdir);
}
