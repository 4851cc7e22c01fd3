/** Caches the result of `compute` per identity of its first argument. Further arguments must not vary for one key. */
export function memoizeByObject<Key extends object, Rest extends unknown[], Value extends object>(
  compute: (key: Key, ...rest: Rest) => Value,
): (key: Key, ...rest: Rest) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key, ...rest) => {
    const value = cache.get(key) ?? compute(key, ...rest);
    cache.set(key, value);
    return value;
  };
}
