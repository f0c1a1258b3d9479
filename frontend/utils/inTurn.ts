export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** A queue whose tasks run one at a time. A task that fails does not hold up the next. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
