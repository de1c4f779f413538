/**
 * Wraps an asynchronous loader so that it runs once and its result can then be read synchronously.
 * A failed load is not cached, so the next `load()` retries.
 */
export function createResource(loadValue) {
  let value;
  let promise;

  return {
    /** Returns the value, or undefined until `load()` has resolved. */
    getValue: () => value,
    load() {
      promise ??= loadValue().then(
        (result) => {
          value = result;
          return result;
        },
        (error) => {
          promise = undefined;
          throw error;
        },
      );
      return promise;
    },
  };
}
