import { ADMINS, packageKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import type { Holding, Package } from './records';

const bundle: KindRules<Package> = {
  readers: ({ id }) => [ADMINS, packageKey(id)],
  copy: (bought) => ({ ...bought, edits: {} }),
};

const holding: KindRules<Holding> = {
  readers: ({ packageId }) => [ADMINS, packageKey(packageId)],
  own: { tie: 'place', join: (_heirs, leavers) => leavers },
  copy: (held) => held,
};

export const packageKinds = { package: bundle, holding };
