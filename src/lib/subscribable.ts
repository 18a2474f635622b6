import type { Unsubscribe } from 'nanoevents';

/** The subscribing side of a nanoevents emitter. */
export type Subscribable<Events> = {
  on<Name extends keyof Events>(name: Name, listener: Events[Name]): Unsubscribe;
};
