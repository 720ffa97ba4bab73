import { useEffect, useState } from 'react';

interface AsyncResult<Value> {
  value?: Value;
  error?: unknown;
}

/** The result of `loadValue(input)`; empty while it loads. `loadValue` must keep its identity. */
export function useAsyncValue<Input, Value>(
  loadValue: (input: Input) => Promise<Value>,
  input: Input,
): AsyncResult<Value> {
  const [result, setResult] = useState<AsyncResult<Value> & { input: Input }>();
  useEffect(() => {
    let isCurrent = true;
    loadValue(input).then(
      (value) => isCurrent && setResult({ input, value }),
      (error: unknown) => isCurrent && setResult({ input, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, input]);
  return result && result.input === input ? result : {};
}
