import { useLayoutEffect, useRef, useState } from 'react';

export interface GestureValue<Value> {
  value: Value;
  /** Changes what is drawn, without telling the owner yet. */
  change(next: (current: Value) => Value): void;
  commit(): void;
}

/** A value that a gesture changes every frame, and that its owner hears of once, at the end. */
export function useGestureValue<Value extends object>(
  committed: Value,
  onCommit: (value: Value) => void,
): GestureValue<Value> {
  const [live, setLive] = useState<Value | null>(null);
  // Several movements can arrive between two renders.
  const latest = useRef({ value: committed, isCommitted: true });

  useLayoutEffect(() => {
    if (latest.current.isCommitted) latest.current.value = committed;
  });

  return {
    value: live ?? committed,
    change(next) {
      latest.current = { value: next(latest.current.value), isCommitted: false };
      setLive(latest.current.value);
    },
    commit() {
      if (latest.current.isCommitted) return;
      latest.current.isCommitted = true;
      onCommit(latest.current.value);
      setLive(null);
    },
  };
}
