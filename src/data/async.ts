/** Runs `task` one at a time. Calls made during a run share one further run, which starts after them. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  const start = () => {
    waiting = null;
    return task();
  };
  return () => (waiting ??= last = last.then(start, start));
}

/** Rejects if `work` takes longer. The work itself goes on. */
export function within<T>(milliseconds: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Timed out')), milliseconds);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export type Unsubscribe = () => void;

export function createSignal<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
