/** Runs the pieces of work that share a key one after the other, within this process. */
export function turnsByKey() {
  const lastByKey = new Map<string, Promise<unknown>>();
  return <Result>(
    key: string,
    work: () => Promise<Result>,
  ): Promise<Result> => {
    const turn = Promise.resolve(lastByKey.get(key)).then(work, work);
    lastByKey.set(key, turn);
    return turn.finally(() => {
      if (lastByKey.get(key) === turn) {
        lastByKey.delete(key);
      }
    });
  };
}
