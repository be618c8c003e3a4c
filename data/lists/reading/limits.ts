import { type Refusal, refuse } from '../../frame/refusal';

const MEGABYTE = 1024 * 1024;
const MAX_FILE_MB = 5;
const MAX_UNPACKED_MB = 25;

export const MAX_ROWS = 5000;
export const MAX_COLUMNS = 500;

export const refuseFileSize = (bytes: number): Refusal | undefined =>
  bytes > MAX_FILE_MB * MEGABYTE
    ? refuse(`This file is over the limit of ${MAX_FILE_MB} MB`)
    : undefined;

export const refuseUnpackedSize = (bytes: number): Refusal | undefined =>
  bytes > MAX_UNPACKED_MB * MEGABYTE
    ? refuse(`This workbook is over the limit of ${MAX_UNPACKED_MB} MB unpacked`)
    : undefined;
