const TOLERANCE_MS = 1;
const REPORTED_MISMATCH_COUNT = 5;

/** `label` joins the properties that must be equal. */
export type LabelledNote = { timeMs: number; label: string };

type Mismatch = { actual?: LabelledNote; expected?: LabelledNote };

function sortNotes(notes: readonly LabelledNote[]): LabelledNote[] {
  return [...notes].sort((first, second) => first.label.localeCompare(second.label) || first.timeMs - second.timeMs);
}

/** Pairs two note lists of any order and returns the first pairs that differ in label or by more than 1 ms. */
export function findNoteMismatches(
  actualNotes: readonly LabelledNote[],
  expectedNotes: readonly LabelledNote[],
): Mismatch[] {
  const [sortedActual, sortedExpected] = [actualNotes, expectedNotes].map(sortNotes);
  const length = Math.max(sortedActual.length, sortedExpected.length);
  return Array.from({ length }, (_, index): Mismatch => ({
    actual: sortedActual[index],
    expected: sortedExpected[index],
  }))
    .filter(({ actual, expected }) => {
      return !(actual && actual.label === expected?.label && Math.abs(actual.timeMs - expected.timeMs) <= TOLERANCE_MS);
    })
    .slice(0, REPORTED_MISMATCH_COUNT);
}
