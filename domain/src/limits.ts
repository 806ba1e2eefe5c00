/** Input past one of these is refused, by forms and by the server alike. */
export const LIMITS = {
  orderLines: 1_000,
  notes: 10_000,
  name: 200,
  text: 1_000,
  password: 200,
  quantity: 999_999,
  batchRecords: 1_000,
  largeBodyBytes: 10 * 1024 * 1024,
  bodyBytes: 1024 * 1024,
  pageDefault: 50,
  pageMax: 200,
} as const;
