import { useEffect, useMemo, useState } from 'react';

/**
 * Loads bundled content with `load(id)`. Gives `{ data }` once it is there, and until then
 * `{ retry }` after a failure, or nothing. `PendingContent` shows those two states.
 */
export default function useContent(load, id) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);
  // Begun while rendering, so that the text is read as its screen is built. Repeating it is harmless.
  const loading = useMemo(
    () =>
      load(id).then(
        (data) => ({ data }),
        () => ({ retry: () => setAttempt(attempt + 1) }),
      ),
    [load, id, attempt],
  );

  useEffect(() => {
    let wanted = true;
    loading.then((result) => wanted && setOutcome({ loading, result }));
    return () => {
      wanted = false;
    };
  }, [loading]);

  return outcome?.loading === loading ? outcome.result : {};
}
