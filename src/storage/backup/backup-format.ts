import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import { getErrorMessage } from '@/lib/format-text';
import { splitIntoChunks } from '@/lib/split-into-chunks';

import { decodeRecord, recordSchema } from '../decode-record';
import { encodeStore } from '../encode-record';
import { recoverState } from '../recover-state';
import type { StoreDefinition } from '../store-definition';
import { STORE_DEFINITIONS } from '../store-list';

const FORMAT_NAME = 'stickwork-backup';
const FORMAT_VERSION = 1;
const ENTRIES_PER_CHUNK = 200;

export const BACKUP_DEFINITIONS = STORE_DEFINITIONS.filter(({ isLocal }) => !isLocal);

const formatSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });
const headerSchema = z.object({ installationId: z.string(), createdAt: z.iso.datetime(), isRestorePoint: z.boolean() });
const contentSchema = headerSchema.extend({ stores: z.record(z.string(), recordSchema) });

/** `isRestorePoint` marks the state that a restore replaced. */
export type BackupHeader = z.infer<typeof headerSchema>;

/** `states` has an entry for each of `BACKUP_DEFINITIONS`. */
export type Backup = BackupHeader & { states: ReadonlyMap<StoreDefinition, object> };

export type BackupErrorCode = 'unreadable' | 'damaged' | 'newer' | 'tooLarge';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}

function indentLines(text: string, spaceCount: number): string {
  return text.replaceAll('\n', `\n${' '.repeat(spaceCount)}`);
}

/** Omits invalid entries, because one of them would make `parseBackup` reject the whole file. */
function* serializeState(definition: StoreDefinition, state: object): Generator<string> {
  if (definition.kind === 'record') {
    const validState = recoverState(definition.schema, state, definition.initialState).state;
    yield indentLines(JSON.stringify(validState, null, 2), 4);
    return;
  }
  let entryCount = 0;
  yield '[';
  for (const entries of splitIntoChunks(state as object[], ENTRIES_PER_CHUNK)) {
    const validEntries = recoverState(definition.schema, entries, []).state;
    yield validEntries.map((entry) => `${entryCount++ > 0 ? ',' : ''}\n      ${JSON.stringify(entry)}`).join('');
  }
  yield '\n    ]';
}

/** Yields indented JSON in chunks: the header first, and each entry of a keyed store on one line. */
export function* serializeBackup({ states, ...header }: Backup): Generator<string> {
  const fields = Object.entries({ format: FORMAT_NAME, version: FORMAT_VERSION, ...header });
  yield `{\n${fields.map(([name, value]) => `  "${name}": ${JSON.stringify(value)},\n`).join('')}  "stores": {`;
  for (const [index, [definition, state]] of [...states].entries()) {
    yield `${index > 0 ? ',' : ''}\n    "${definition.name}": { "version": ${definition.version}, "state": `;
    yield* serializeState(definition, state);
    yield ' }';
  }
  yield '\n  }\n}\n';
}

function decodeStores(stores: z.infer<typeof contentSchema>['stores']): Backup['states'] {
  for (const [name, { version }] of Object.entries(stores)) {
    const supportedVersion = STORE_DEFINITIONS.find((definition) => definition.name === name)?.version ?? 0;
    if (version > supportedVersion) throw new BackupError('newer', `version ${version} of ${name} is unsupported`);
  }
  const findState = (name: string, version: number): unknown =>
    stores[name]?.version === version ? stores[name].state : undefined;
  function decodeState(definition: StoreDefinition): object {
    // An older backup lacks the stores that were added after it.
    if (!(definition.name in stores)) return definition.initialState;
    const { state, isWhole } = decodeRecord<object>(definition, stores[definition.name], findState);
    if (!isWhole) throw new Error(`${definition.name} has invalid entries`);
    // Throws when the state exceeds a bound of the store.
    encodeStore(definition, state);
    return state;
  }
  return new Map(BACKUP_DEFINITIONS.map((definition) => [definition, decodeState(definition)]));
}

/** Validates and migrates every store of a backup file. Throws a `BackupError` unless all of it is usable. */
export function parseBackup(bytes: Uint8Array): Backup {
  try {
    const content: unknown = JSON.parse(legacyHookDecode(bytes, 'utf-8'));
    const { version } = formatSchema.parse(content);
    if (version > FORMAT_VERSION) throw new BackupError('newer', `version ${version} exceeds ${FORMAT_VERSION}`);
    const { stores, ...header } = contentSchema.parse(content);
    if (Object.keys(stores).length === 0) throw new Error('stores is empty');
    return { ...header, states: decodeStores(stores) };
  } catch (error) {
    if (error instanceof BackupError) throw error;
    throw new BackupError(error instanceof RangeError ? 'tooLarge' : 'damaged', getErrorMessage(error));
  }
}
