export const CAIRO_POSITION = { lat: 30.04, lon: 31.24 };

export function createLocationStandIn() {
  let result = CAIRO_POSITION;
  return {
    getPosition: async () => result,

    /** `nextResult` is `{ lat, lon }` or `{ refusal }`. */
    setResult(nextResult) {
      result = nextResult;
    },
  };
}
