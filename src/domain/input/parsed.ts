/** What was typed, as a value or as the reason why it can't be one. */
export type Parsed<Value, Problem extends string> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };
