import { type Rudiment, RUDIMENTS } from './rudiments';

/** The numbers that rudiment names spell out. */
const NUMBER_WORDS: Partial<Record<string, string>> = {
  4: 'four',
  5: 'five',
  6: 'six',
  7: 'seven',
  9: 'nine',
  10: 'ten',
  11: 'eleven',
  13: 'thirteen',
  15: 'fifteen',
  17: 'seventeen',
};

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/\d+|[^\s\d,.#-]+/g) ?? [];
}

/** A number matches a whole word of the name, in digits or spelled out; other words match any part of one. */
function hasNameWord({ name }: Rudiment, word: string): boolean {
  if (!/^\d/.test(word)) return name.toLowerCase().includes(word);
  return splitWords(name).some((nameWord) => nameWord === word || nameWord === NUMBER_WORDS[word]);
}

/** A rudiment loops, so `hands` can continue into the next cycle. */
function hasSticking({ sticking }: Rudiment, hands: string): boolean {
  const cycleCount = Math.ceil(hands.length / sticking.length);
  return sticking.join('').repeat(cycleCount).toLowerCase().includes(hands);
}

/**
 * Returns the rudiments that match every word of `query`. Words of only R and L form one sticking. A number is
 * the rudiment's own when it stands alone or no name has it, so "5 stroke roll" is not rudiment 5.
 */
export function searchRudiments(query: string): Rudiment[] {
  const words = splitWords(query);
  const isSticking = (word: string): boolean => /^[rl]+$/.test(word);
  const hands = words.filter(isSticking).join('');
  // A single letter is the start of a word, as in "stroke r".
  const nameWords = hands.length > 1 ? words.filter((word) => !isSticking(word)) : words;
  const candidates = RUDIMENTS.filter((rudiment) => hands.length <= 1 || hasSticking(rudiment, hands));

  const nameMatches = candidates.filter((rudiment) => nameWords.every((word) => hasNameWord(rudiment, word)));
  if (nameMatches.length > 0 && words.length > 1) return nameMatches;
  return candidates.filter((rudiment) =>
    nameWords.every((word) => word === String(rudiment.id) || hasNameWord(rudiment, word)),
  );
}
