import { countBy, difference } from 'es-toolkit';

import { commands } from '@/data/frame/commands';
import { catchUp, emptyCopy } from '@/data/frame/copy';
import { getDocumentName } from '@/data/frame/paths';
import { listRecords, applyChanges } from '@/data/frame/records';

import { findLeakedPaths } from './leaks';
import { faultsIn, livingIds, placesLeftIn } from './soundness';

const countFull = (records) =>
  countBy(
    placesLeftIn(records).filter(({ left }) => left === 0),
    ({ kind }) => kind,
  );

/** Checks the trip after every commit, and notes the states that it has been in. */
export function watchServer(ledger, note) {
  const { commit } = ledger;
  const everIds = new Set();
  let copy = emptyCopy;
  const server = {
    faults: [],
    get records() {
      return copy.records;
    },
  };

  function checkCommit(receipts, { documents, deleted, log }) {
    const fullBefore = countFull(copy.records);
    const caughtUp = catchUp(copy, documents);
    // What no key opens has no drop.
    const remove = listRecords(caughtUp.records).filter((record) =>
      deleted.includes(getDocumentName(record)),
    );
    const records = applyChanges(caughtUp.records, { remove });
    copy = { ...caughtUp, records };
    const living = livingIds(records);
    for (const id of living) everIds.add(id);

    const faults = faultsIn(records, difference([...everIds], living));
    faults.push(...findLeakedPaths(records, documents).map((path) => `${path} leaks a member id`));
    // An operation gets one receipt, so one that is logged without a new receipt has landed before.
    const fromPhones = log.operations.filter(({ name }) => commands[name].who !== 'server');
    const done = [...receipts.values()].filter(({ verdict }) => verdict.status === 'done');
    if (fromPhones.length > done.length) faults.push('a command landed twice');
    server.faults.push(
      ...faults.map((fault) => `After ${log.operations.map(({ name }) => name)}: ${fault}`),
    );

    if (!server.isUnderWay) return;
    for (const [kind, count] of Object.entries(countFull(records))) {
      if (count > (fullBefore[kind] ?? 0)) note(`a newly full ${kind}`);
    }
    for (const { name } of log.operations) note(name);
    for (const { kind, topic, position } of documents) {
      if (topic === 'overruled') note('a conflict');
      if (kind === 'claim' && position > 0) note('a changed waiting list');
    }
  }

  ledger.commit = async (tripId, receipts, change) => {
    const result = await commit(tripId, receipts, change);
    const refusals = [...receipts.values()].map(({ verdict }) => verdict.refusal).join();
    if (/is full|has only|would make|has gone to|left$/.test(refusals))
      note('a last place lost to a rival');
    if (result === 'beaten') note('a race between instances');
    if (result === 'stored' && change) checkCommit(receipts, change);
    return result;
  };
  return server;
}
