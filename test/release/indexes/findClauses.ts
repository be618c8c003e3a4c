import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

import { fromRoot } from '@/dev/process/root';

/** ESLint allows Firebase imports only in these directories. */
const SOURCE_DIRECTORIES = ['api', 'functions/src'];
const CLAUSE_NAMES = ['where', 'orderBy', 'collectionGroup'];

/** Returns each query clause in `filePath` as its name and its first two arguments. */
function findClauses(filePath: string): string[] {
  const sourceText = readFileSync(fromRoot(filePath), 'utf8');
  const sourceFile = ts.createSourceFile(filePath, sourceText, ts.ScriptTarget.Latest);
  const clauses: string[] = [];

  function visitNode(node: ts.Node): void {
    ts.forEachChild(node, visitNode);
    if (!ts.isCallExpression(node)) return;
    const callee = ts.isPropertyAccessExpression(node.expression)
      ? node.expression.name
      : node.expression;
    if (!CLAUSE_NAMES.includes(callee.getText(sourceFile))) return;
    const parts = [callee, ...node.arguments.slice(0, 2)];
    clauses.push(parts.map((part) => part.getText(sourceFile)).join(' '));
  }

  visitNode(sourceFile);
  return clauses;
}

export function findClausesByFile(): Record<string, string[]> {
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(fromRoot(directory), { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.ts') && !name.includes('__tests__'))
      .map((name) => path.join(directory, name)),
  );
  const entries = filePaths.map((filePath) => [filePath, findClauses(filePath)] as const);
  return Object.fromEntries(entries.filter(([, clauses]) => clauses.length > 0));
}
