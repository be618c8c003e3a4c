import path from 'node:path';

export const fromRoot = (...parts: string[]): string => path.resolve(__dirname, '../..', ...parts);
