import { difference, union } from 'es-toolkit';
import { useState } from 'react';

type Ticks = {
  ids: string[];
  isTicked: (id: string) => boolean;
  tick: (ids: string[], on: boolean) => void;
};

export function useTicks(initial: string[] = []): Ticks {
  const [ids, setIds] = useState(initial);
  const ticked = new Set(ids);
  return {
    ids,
    isTicked: (id) => ticked.has(id),
    tick: (some, on) => setIds((before) => (on ? union : difference)(before, some)),
  };
}
