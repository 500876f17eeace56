import { useEffect, useState } from 'react';

/**
 * Loads bundled content with `load(id)`. Gives `{ data }` once it is there, and until then
 * `{ retry }` after a failure, or nothing. `PendingContent` shows those two states.
 */
export default function useContent(load, id) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    let wanted = true;
    const settle = (result) => wanted && setOutcome({ id, attempt, result });
    load(id).then(
      (data) => settle({ data }),
      () => settle({ retry: () => setAttempt(attempt + 1) }),
    );
    return () => {
      wanted = false;
    };
  }, [load, id, attempt]);

  return outcome?.attempt === attempt && outcome.id === id ? outcome.result : {};
}
