const TIME_FIELD_PATTERN = /^at$|At$/;

/**
 * Times are epoch milliseconds in code and Timestamps in Firestore. A top-level field holds a time
 * when it is named `at` or ends in `At`; this applies `convertValue` to those fields.
 */
export function convertTimeFields(
  fields: object,
  convertValue: (value: unknown) => unknown
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]: [string, unknown]) => [
      name,
      TIME_FIELD_PATTERN.test(name) ? convertValue(value) : value,
    ])
  );
}
