import { z } from 'zod';

import { getCompiledSchema } from '@/lib/compiled-schema';

import { type RecoveredState, recoverState } from './recover-state';
import type { ReadOtherState, StoreDefinition } from './store-definition';

/** For a shorter list, compiling its schema takes longer than it saves. */
const MIN_COMPILED_ENTRY_COUNT = 50;

export const recordSchema = z.object({ version: z.int().min(1), state: z.unknown() });

export type StoredRecord = z.infer<typeof recordSchema>;

/** Returns the state that the store `name` had at `version`, or undefined. */
export type FindState = (name: string, version: number) => unknown;

export type RecordFormat<State> = Pick<StoreDefinition, 'name' | 'version' | 'migrations'> & {
  schema: z.ZodType<State>;
  initialState: State;
};

/** Migrates and validates `record`, without its invalid entries. Throws when no part of it is usable. */
export function decodeRecord<State>(
  { name, version, migrations, schema, initialState }: RecordFormat<State>,
  record: StoredRecord,
  findState: FindState,
): RecoveredState<State> {
  if (record.version > version) throw new Error(`version ${record.version} of ${name} exceeds ${version}`);
  let { state } = record;
  let isWhole = true;
  for (let fromVersion = record.version; fromVersion < version; fromVersion++) {
    const migration = migrations?.find((candidate) => candidate.fromVersion === fromVersion);
    if (!migration) throw new Error(`${name} has no migration with fromVersion ${fromVersion}`);
    const readOtherState: ReadOtherState = (otherName, otherSchema) =>
      otherSchema.safeParse(findState(otherName, fromVersion)).data;
    const recovered = recoverState(migration.schema, state, initialState);
    isWhole &&= recovered.isWhole;
    state = migration.migrateState(recovered.state, readOtherState);
  }
  const isLongList = Array.isArray(state) && state.length >= MIN_COMPILED_ENTRY_COUNT;
  const recovered = recoverState(isLongList ? getCompiledSchema(schema) : schema, state, initialState);
  return { state: recovered.state, isWhole: isWhole && recovered.isWhole };
}
