import { initializeApp } from 'firebase-admin/app';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { withTimeout } from 'es-toolkit';
import { z } from 'zod';

import { MINUTE } from '@/data/time/instant';

import { Problem } from '../process/problem';
import { runCommand } from '../process/shutdown';
import { contractChecks } from '../providers/contracts';

const CHECK_TIMEOUT = MINUTE;

const SCRIPT_PATH = /\/.*\.[cm]?js$/;

const USAGE = `Usage, where MODULE is a file path or a package name:
  npm run check-provider -- push MODULE
  npm run check-provider -- flights MODULE FLIGHT_NUMBER DATE
  npm run check-provider -- advice MODULE COUNTRY_CODE
  npm run check-provider -- mail MODULE RECIPIENT`;

function resolveModuleSpecifier(moduleArg: string): string {
  // npm runs scripts in the project root, and sets INIT_CWD to the caller's working directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', moduleArg);
  if (existsSync(filePath)) return pathToFileURL(filePath).href;
  if (SCRIPT_PATH.test(moduleArg)) throw new Error(`No such file: ${filePath}`);
  return moduleArg;
}

const formatError = (error: unknown): string =>
  error instanceof z.ZodError ? z.prettifyError(error) : String(error);

runCommand(async () => {
  const [providerType = '', moduleArg, ...args] = process.argv.slice(2);
  const checkContract = contractChecks.get(providerType);
  if (!checkContract || !moduleArg) throw new Problem(USAGE);

  // The deployed functions also initialise the default app before they load a provider.
  initializeApp();
  try {
    const summary = await withTimeout(
      () => checkContract(resolveModuleSpecifier(moduleArg), args),
      CHECK_TIMEOUT,
    );
    console.log(`${moduleArg} passed the ${providerType} check. ${summary}`);
  } catch (error) {
    throw new Problem(`${moduleArg} failed the ${providerType} check.\n${formatError(error)}`);
  }
});
