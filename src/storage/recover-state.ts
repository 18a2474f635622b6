import type { z } from 'zod';

type Path = readonly PropertyKey[];
type Container = Record<PropertyKey, unknown>;

/** `isWhole` is false when a part of the input was removed or replaced. */
export type RecoveredState<State> = { state: State; isWhole: boolean };

function getValueAt(root: unknown, path: Path): unknown {
  return path.reduce((value, key) => (value as Container | null | undefined)?.[key], root);
}

/** An array element has no default, because its index does not identify it. */
function getDefaultAt(defaults: unknown, path: Path): unknown {
  return path.some((key) => typeof key === 'number') ? undefined : getValueAt(defaults, path);
}

function getInvalidPaths(issue: z.core.$ZodIssue): Path[] {
  if (issue.code === 'unrecognized_keys') return issue.keys.map((key) => [...issue.path, key]);
  if (issue.code === 'too_big' && issue.origin === 'array') return [[...issue.path, Number(issue.maximum)]];
  return [issue.path];
}

/** Returns the longest prefix of `path` whose value differs from its default, which is undefined where there is none. */
function findRepairPath(input: unknown, defaults: unknown, path: Path): Path {
  const isRepairable = path.length === 0 || getValueAt(input, path) !== getDefaultAt(defaults, path);
  return isRepairable ? path : findRepairPath(input, defaults, path.slice(0, -1));
}

/** Replaces the value at each of `paths` with its default, or removes it when it has none. */
function repairValues(input: unknown, defaults: unknown, paths: readonly Path[]): void {
  const parents = paths.map((path) => getValueAt(input, path.slice(0, -1)) as Container);
  paths.forEach((path, index) => {
    const key = path[path.length - 1];
    const defaultValue = getDefaultAt(defaults, path);
    if (defaultValue === undefined) delete parents[index][key];
    else parents[index][key] = defaultValue;
  });
  for (const parent of new Set<unknown>(parents)) {
    if (!Array.isArray(parent)) continue;
    const elements = parent.filter((element) => element !== undefined);
    Object.assign(parent, elements).length = elements.length;
  }
}

/**
 * Parses `input` without its invalid parts. An invalid value takes its value in `defaults` or is removed; when that
 * invalidates its parent, the same applies to the parent. Throws when the root itself is invalid.
 */
export function recoverState<State>(
  schema: z.ZodType<State>,
  input: unknown,
  defaults: unknown,
): RecoveredState<State> {
  let result = schema.safeParse(input);
  if (result.success) return { state: result.data, isWhole: true };
  const repairedInput: unknown = JSON.parse(JSON.stringify(input ?? null));
  while (!result.success) {
    const paths = result.error.issues
      .flatMap(getInvalidPaths)
      .map((path) => findRepairPath(repairedInput, defaults, path));
    if (paths.some((path) => path.length === 0)) throw result.error;
    repairValues(repairedInput, defaults, paths);
    result = schema.safeParse(repairedInput);
  }
  return { state: result.data, isWhole: false };
}
