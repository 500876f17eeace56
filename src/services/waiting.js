/**
 * Gives `inTurn(job)`, which makes a function of `job` whose calls wait for every earlier call of
 * such a function to end. One that fails holds up no other.
 */
export function createTurns() {
  let latest = Promise.resolve();
  return (job) =>
    (...values) => {
      const result = latest.then(() => job(...values));
      // Keeps no result alive, as one may be a whole drawn page.
      latest = result.then(
        () => {},
        () => {},
      );
      return result;
    };
}

/** Waits for `promise`, but no longer than `ms`. */
export function awaitAtMost(promise, ms) {
  let timer;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
