import { useEffect, useState } from 'react';

/** Returns the value of a constants/resource, or undefined while it loads. A failure goes to the ErrorBoundary. */
export function useResource(resource) {
  const [outcome, setOutcome] = useState({});
  const value = resource.getValue();

  useEffect(() => {
    if (value !== undefined) return;
    resource.load().then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [resource, value]);

  if (outcome.error) throw outcome.error;
  return value;
}
