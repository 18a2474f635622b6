import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { RecordStorage } from './record-storage';
import type { RecordDefinition } from './store-definition';

/** Saves a zustand store, in one write, after each change. */
export class RecordStore<State extends object = object> {
  readonly definition: RecordDefinition<State>;
  readonly useStore: UseBoundStore<StoreApi<State>>;
  private storage: RecordStorage | null = null;
  private hydratedState: State | null = null;

  constructor(definition: RecordDefinition<State>) {
    const { name, version, initialState } = definition;
    this.definition = definition;
    this.useStore = create<State>(() => initialState);
    this.useStore.subscribe((state) => {
      if (state !== this.hydratedState) this.storage?.saveRecord(name, version, () => state);
    });
  }

  hydrateStore(storage: RecordStorage): void {
    this.storage = storage;
    this.hydratedState = { ...storage.loadRecord(this.definition.name, this.definition) };
    this.useStore.setState(this.hydratedState, true);
  }

  exportState(): State {
    return this.useStore.getState();
  }
}
