import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `value` one commit later, in a render that input can interrupt. Unlike
 * `useDeferredValue`, it also lags inside a transition, so its uses can be chained.
 */
export function useTrailingValue<Value>(value: Value, initialValue: Value = value): Value {
  const [trailingValue, setTrailingValue] = useState(initialValue);
  useEffect(() => startTransition(() => setTrailingValue(value)), [value]);
  return trailingValue;
}
