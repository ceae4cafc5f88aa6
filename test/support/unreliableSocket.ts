/** Makes an app client's socket drop, repeat and reorder events, and lose acknowledgements. */
import type { SeededRandom } from '../../dev/random';
import type { AppClient } from './appClient';

export function injectSocketFaults({ link, sync }: AppClient, random: SeededRandom) {
  const delayedEvents: (() => void)[] = [];
  let isEnabled = true;

  function flushDelayedEvents() {
    for (const deliverEvent of delayedEvents.splice(0).reverse()) deliverEvent();
  }

  link.socket.offAny(sync.handleEvent).onAny((name, payload) => {
    const deliverEvent = () => sync.handleEvent(name, payload);
    const fault = isEnabled ? random.pickItem(['drop', 'delay', 'repeat', 'none', 'none']) : 'none';
    if (fault === 'none' || fault === 'repeat') deliverEvent();
    if (fault === 'delay' || fault === 'repeat') delayedEvents.push(deliverEvent);
    if (delayedEvents.length > 3) flushDelayedEvents();
  });

  const emitWithAck = link.socket.emitWithAck.bind(link.socket);
  link.socket.emitWithAck = async (...args) => {
    const acknowledgement = await emitWithAck(...args);
    if (!isEnabled || random.getInteger(1, 5) > 1) return acknowledgement;
    link.reconnect();
    throw new Error('The connection closed before the acknowledgement arrived');
  };

  /** Only a reconnect reveals a dropped event that no later event follows. */
  return function stopFaults() {
    isEnabled = false;
    flushDelayedEvents();
    link.reconnect();
  };
}
