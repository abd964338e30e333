import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

/** Calls `onChange` with a copy of the values after each edit by the user, without rendering the form again. */
export function useOnFormChange<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  onChange: (values: Values) => void,
): void {
  const handleChange = useEffectEvent(onChange);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          // The store freezes what it receives, and react-hook-form mutates its own object.
          if (type === 'change') handleChange({ ...values });
        },
      }),
    [subscribe],
  );
}
