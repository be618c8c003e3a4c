import { isShielded } from '../clients/privacy';
import { ADMINS, memberKey, packageKey } from '../frame/keys';
import type { KindRules } from '../frame/kind';
import type { Holding, Package } from './records';

const bundle: KindRules<Package> = {
  readers: ({ id }) => [ADMINS, packageKey(id)],
  // `readers` also lists the lead of each of its members who has no account.
  redaction: { isRequired: () => true },
  copy: (bought) => ({ ...bought, edits: {} }),
};

const holding: KindRules<Holding> = {
  readers: ({ id, packageId }, records) => [
    ADMINS,
    isShielded(records, id) ? memberKey(id) : packageKey(packageId),
  ],
  own: { tie: 'place', join: (_heirs, leavers) => leavers },
  copy: (held) => held,
};

export const packageKinds = { package: bundle, holding };
