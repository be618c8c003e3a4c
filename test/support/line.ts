import { EventEmitter, once } from 'node:events';

import { attempt } from 'es-toolkit';

const overTheWire = (value) => value && JSON.parse(JSON.stringify(value));

/** One phone's connection to the server, and the faults that it can have. */
export function lineTo(ledger) {
  const events = new EventEmitter().setMaxListeners(0);

  function onChange(react) {
    events.on('change', react);
    return () => events.off('change', react);
  }

  const line = {
    offline: false,
    /** Requests reach the server, and then fail. */
    losesReplies: false,
    /** Replies wait, so listeners run ahead of them. */
    holdsReplies: false,
    /** Listeners wait, so replies run ahead of them. */
    holdsListeners: false,
    refusesListeners: false,

    set(faults) {
      Object.assign(line, faults);
      events.emit('change', faults);
    },

    watchNetwork(report) {
      report(!line.offline);
      return onChange((faults) => 'offline' in faults && report(!line.offline));
    },

    async request(handle, input) {
      if (line.offline) throw new Error('No connection');
      const reply = await handle(overTheWire(input));
      while (line.holdsReplies) await once(events, 'change');
      if (line.offline || line.losesReplies) throw new Error('The reply was lost');
      return overTheWire(reply);
    },

    /** Tells the listener what `read` gives whenever that changes. If it throws, that is a refusal. */
    listen(listener, read) {
      let heard;
      let isStopped = false;

      function tell() {
        if (isStopped || line.holdsListeners) return;
        if (line.offline) {
          heard = undefined;
          return listener.onOffline?.();
        }
        const [error, value] = line.refusesListeners ? [new Error('Refused')] : attempt(read);
        if (error) {
          stop();
          return listener.onError(error);
        }
        if (JSON.stringify(value) === heard) return;
        heard = JSON.stringify(value);
        listener.onValue(overTheWire(value));
      }

      const tellSoon = () => void Promise.resolve().then(tell);
      const stops = [ledger.watch(tellSoon), onChange(tellSoon)];
      function stop() {
        isStopped = true;
        stops.forEach((stopOne) => stopOne());
      }
      tellSoon();
      return stop;
    },
  };
  return line;
}
