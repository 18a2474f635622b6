import { type ReactElement, useEffect, useState } from 'react';

import { TextField } from '@/components/ui/text-field';

/** Short enough to feel immediate. It joins the keystrokes that queue up while the list renders. */
const DEBOUNCE_DELAY_MS = 60;

type SearchFieldProps = {
  /** Changing it to the empty string clears the field. */
  query: string;
  /** Called once typing pauses, and at once when the field is emptied. Needs a stable identity. */
  onQueryChange: (query: string) => void;
};

/** Holds the typed text, so that a keystroke renders only the field and the list renders once for several. */
export function SearchField({ query, onQueryChange }: SearchFieldProps): ReactElement {
  const [text, setText] = useState(query);
  const [previousQuery, setPreviousQuery] = useState(query);
  if (query !== previousQuery) {
    setPreviousQuery(query);
    if (query === '') setText('');
  }
  useEffect(() => {
    const timeout = setTimeout(() => onQueryChange(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text, onQueryChange]);

  function handleTextChange(newText: string): void {
    setText(newText);
    if (newText === '') onQueryChange('');
  }

  return (
    <TextField
      icon="search"
      label="Search"
      placeholder="Search by title or artist"
      returnKeyType="search"
      value={text}
      onChangeText={handleTextChange}
    />
  );
}
