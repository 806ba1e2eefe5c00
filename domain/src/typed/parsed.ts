/** What typed text means, or a message that says why it cannot be read. */
export type Parsed<Value> =
  {value: Value; error?: undefined} | {value?: undefined; error: string};
