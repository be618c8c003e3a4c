import { delay, difference, noop, sumBy } from 'es-toolkit';

const bytesOf = ([name, text]) => Buffer.byteLength(name + text);

/** What a phone keeps between launches. */
export function memoryDisk() {
  let launch;

  const disk = {
    rows: new Map(),
    /** In bytes. */
    quota: Infinity,
    /** How many milliseconds each write takes. */
    writeTime: 0,
    isReadable: true,

    used: () => sumBy([...disk.rows], bytesOf),
    namesWith: (part) => [...disk.rows.keys()].filter((name) => name.includes(part)),
    rowsOfTrip: (tripId) => difference(disk.namesWith(tripId), disk.namesWith('/outbox/')),
    holds: (words) => [...disk.rows.values()].some((text) => text.includes(words)),

    /** As when the app is killed: after this many more writes, none of this launch's finishes. */
    cutOffAfter(writes) {
      launch.writesLeft = writes;
    },

    /** The `Storage` of a new launch. */
    open() {
      const thisLaunch = (launch = { writesLeft: Infinity });

      async function write(change) {
        if (disk.writeTime > 0) await delay(disk.writeTime);
        if (thisLaunch.writesLeft-- <= 0) await new Promise(noop);
        change();
      }
      function read(name) {
        if (!disk.isReadable) throw new Error('The database is damaged');
        return disk.rows.get(name) ?? null;
      }
      function atLeastOne(names) {
        if (names.length === 0) throw new Error('AsyncStorage takes no empty list');
        return names;
      }

      return {
        getAllKeys: async () => [...disk.rows.keys()].sort(),
        getItem: async (name) => read(name),
        multiGet: async (names) => atLeastOne(names).map((name) => [name, read(name)]),
        multiRemove: (names) =>
          write(() => atLeastOne(names).forEach((name) => disk.rows.delete(name))),
        setItem: (name, text) =>
          write(() => {
            const after = new Map(disk.rows).set(name, text);
            if (sumBy([...after], bytesOf) > disk.quota) throw new Error('The disk is full');
            disk.rows.set(name, text);
          }),
      };
    },
  };
  return disk;
}
