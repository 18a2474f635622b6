import { z } from 'zod';

const DEFAULT_ENTRIES_PER_SHARD = 200;

/** Returns the state of the store `name` at the version being migrated, or undefined when it is absent or invalid. */
export type ReadOtherState = <State>(name: string, schema: z.ZodType<State>) => State | undefined;

export type Migration = {
  /** The result is a state of `fromVersion + 1`. */
  fromVersion: number;
  /** The schema of `fromVersion`. Invalid entries are set aside before `migrateState` runs. */
  schema: z.ZodType;
  migrateState(state: unknown, readOtherState: ReadOtherState): unknown;
};

type CommonOptions = {
  /** The store's keys start with `store/<name>`. */
  name: string;
  /** The contents in the user's words, to follow "your": for example "practice history". */
  label: string;
  version: number;
  /** One for each earlier version. */
  migrations?: readonly Migration[];
  /** The state belongs to this installation: a backup omits it and a restore keeps it. */
  isLocal?: boolean;
};

type RecordOptions<State> = CommonOptions & {
  schema: z.ZodType<State>;
  initialState: State;
  /** The fields that describe this installation, which a restore keeps. */
  localFields?: readonly string[];
};

type KeyedOptions<Value> = CommonOptions & {
  valueSchema: z.ZodType<Value>;
  /** Beyond it, the entry that was changed least recently is removed. */
  maxEntryCount: number;
  /** The default suits values of up to 5 KB. A shard over 1.5 MB is not saved. */
  entriesPerShard?: number;
  /** Combines a value with the `newer` one that was set while its shard was unreadable. It must be idempotent. */
  mergeValues?(older: Value, newer: Value): Value;
};

/** The stored state of a keyed store is a list of these, the least recently changed first. */
export type KeyedEntry<Value> = {
  key: string;
  value: Value;
  /** Orders the entries across shards. Migrations and backups omit it. */
  sequence?: number;
};

export type RecordDefinition<State extends object = object> = RecordOptions<State> & { kind: 'record' };

export type KeyedDefinition<Value = unknown> = KeyedOptions<Value> &
  RecordOptions<KeyedEntry<Value>[]> & { kind: 'keyed'; entriesPerShard: number };

export type StoreDefinition = RecordDefinition | KeyedDefinition;

/** Defines a small store that is saved whole, in one write. */
export function defineStore<State extends object>(
  options: Omit<RecordOptions<State>, 'initialState'> & { initialState: NoInfer<State> },
): RecordDefinition<State> {
  return { ...options, kind: 'record' };
}

/** Defines a bounded map from string keys to values, which is saved in shards. */
export function defineKeyedStore<Value>(options: KeyedOptions<Value>): KeyedDefinition<Value> {
  const schema = z.array(z.object({ key: z.string(), value: options.valueSchema, sequence: z.int().optional() }));
  return { entriesPerShard: DEFAULT_ENTRIES_PER_SHARD, ...options, kind: 'keyed', schema, initialState: [] };
}

export function defineMigration<OldState>(migration: {
  fromVersion: number;
  schema: z.ZodType<OldState>;
  migrateState(state: OldState, readOtherState: ReadOtherState): unknown;
}): Migration {
  return migration;
}
