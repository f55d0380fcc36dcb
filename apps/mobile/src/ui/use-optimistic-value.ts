import { useState } from 'react';

/**
 * Returns the value to show and a function that changes it. A change shows at once, until `savedValue` changes or
 * `saveValue` resolves with false. React's `useOptimistic` would revert between the write and the live query's result.
 */
export function useOptimisticValue<Value>(
  savedValue: Value,
  saveValue: (value: Value) => Promise<boolean> | void,
): [Value, (value: Value) => Promise<void>] {
  const [state, setState] = useState({ savedValue, value: savedValue });
  if (state.savedValue !== savedValue) setState({ savedValue, value: savedValue });

  async function changeValue(value: Value): Promise<void> {
    setState({ savedValue, value });
    if ((await saveValue(value)) === false) setState((current) => ({ ...current, value: current.savedValue }));
  }

  return [state.value, changeValue];
}
