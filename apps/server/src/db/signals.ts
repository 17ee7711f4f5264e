import { EventEmitter } from 'node:events';
import type { Database } from './database';

interface Signals {
  listen: Database['listen'];
  wake: (topic: string) => void;
  /** For when signals may have been missed. */
  wakeAll: () => void;
}

export function createSignals(): Signals {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    listen(topic, look) {
      emitter.on(topic, look);
      return () => emitter.off(topic, look);
    },
    wake: (topic) => emitter.emit(topic),
    wakeAll: () => emitter.eventNames().forEach((topic) => emitter.emit(topic)),
  };
}
