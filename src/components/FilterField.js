import { startTransition, useState } from 'react';
import SearchField from './SearchField';

/**
 * A `SearchField` that answers each key by itself, while the list that it filters follows. It opens
 * with `query`, and gives `onQuery` the trimmed text.
 */
export default function FilterField({ query, onQuery, ...fieldProps }) {
  const [typed, setTyped] = useState(query);

  function type(text) {
    setTyped(text);
    startTransition(() => onQuery(text.trim()));
  }

  return <SearchField value={typed} onChangeText={type} {...fieldProps} />;
}
