import { useState } from 'react';

/**
 * Returns `value`, or while `isFrozen`, the value from the render that froze it. Listeners report a
 * request's own writes before its response arrives; a live preview would show them as a conflict.
 */
export function useFrozenValue<Value extends object>(value: Value, isFrozen: boolean): Value {
  const [frozenValue, setFrozenValue] = useState<Value | null>(null);
  if (isFrozen && !frozenValue) setFrozenValue(value);
  if (!isFrozen && frozenValue) setFrozenValue(null);
  return frozenValue ?? value;
}
