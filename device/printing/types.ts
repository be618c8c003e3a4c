import type { Printable } from '@/data/documents/page';

export type SharePdf = (document: Printable) => Promise<void>;
