import type { EditMarks } from '../frame/edit';

export type PackageFields = {
  name: string;
  /** One thing to a line. */
  includes: string;
  bought: number;
};

export type Package = PackageFields & {
  kind: 'package';
  id: string;
  /** Packages are listed, and seated, in the order in which they were added. */
  rank: number;
  edits: EditMarks<PackageFields>;
};

/** The package that one person has. It has their member id, so nobody can have two. */
export type Holding = { kind: 'holding'; id: string; packageId: string };

export type PackagesRecord = Package | Holding;

export const noPackagesRecords = { package: {}, holding: {} };
