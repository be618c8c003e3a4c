import { GrpcStatus } from 'firebase-admin/firestore';

const LOST_RACE_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Awaits a create, or a write with a precondition. Gives nothing if another got there first. */
export async function unlessBeaten<Result>(write: Promise<Result>): Promise<Result | undefined> {
  try {
    return await write;
  } catch (error) {
    if (LOST_RACE_CODES.includes((error as { code?: unknown }).code)) return undefined;
    throw error;
  }
}
