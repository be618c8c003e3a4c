import { useEffect, useState } from 'react';

import { SECOND } from '@/data/time/instant';

import { deskClient } from '../client';
import type { DeskMail, DeskPush, DeskStatus } from '../types';

type View = { status: DeskStatus; mail: DeskMail[]; pushes: DeskPush[] };

export const desk = deskClient(location.origin);

/** What the desk holds, asked for anew each second. */
export function useDesk(): { view?: View; stopped: boolean } {
  const [view, setView] = useState<View>();
  const [stopped, setStopped] = useState(false);

  useEffect(() => {
    const refresh = (): Promise<void> =>
      Promise.all([desk.status(), desk.mail(), desk.pushes()]).then(
        ([status, mail, pushes]) => {
          setView({ status, mail, pushes });
          setStopped(false);
        },
        () => setStopped(true),
      );
    void refresh();
    const timer = setInterval(refresh, SECOND);
    return (): void => clearInterval(timer);
  }, []);

  return { view, stopped };
}
