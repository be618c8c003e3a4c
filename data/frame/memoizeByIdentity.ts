/**
 * Caches the last result of `compute` for each `key` object, until that object is garbage collected.
 * Records are immutable, so identity implies equal contents. `args` are compared with `===`.
 */
export function memoizeByIdentity<Key extends object, Args extends unknown[], Result>(
  compute: (key: Key, ...args: Args) => Result,
): (key: Key, ...args: Args) => Result {
  const cache = new WeakMap<Key, { args: Args; result: Result }>();
  return (key, ...args) => {
    const cached = cache.get(key);
    if (
      cached?.args.length === args.length &&
      args.every((arg, index) => arg === cached.args[index])
    )
      return cached.result;
    const result = compute(key, ...args);
    cache.set(key, { args, result });
    return result;
  };
}
