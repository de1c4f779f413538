/** A compass that reports its current sample to each new watcher, and every change after that. */
export function createCompassStandIn() {
  const watchers = new Set();
  let sample = { trueHeading: 0, magneticHeading: null, isAccurate: true };
  let isAvailable = true;

  function notifyWatcher({ onSample, onUnavailable }) {
    if (isAvailable) onSample(sample);
    else onUnavailable();
  }

  function updateSample(changes) {
    sample = { ...sample, ...changes };
    watchers.forEach(notifyWatcher);
  }

  return {
    watchHeading(watcher) {
      watchers.add(watcher);
      notifyWatcher(watcher);
      return () => watchers.delete(watcher);
    },

    updateSample,
    setHeading: (trueHeading) => updateSample({ trueHeading }),
    turnPhone: (degrees) => updateSample({ trueHeading: sample.trueHeading + degrees }),
    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
      watchers.forEach(notifyWatcher);
    },
    getWatcherCount: () => watchers.size,
  };
}
