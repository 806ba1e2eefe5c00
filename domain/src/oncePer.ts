/** Keeps what `make` gives for each key. An Intl format costs far more to make than to use. */
export function oncePer<Made>(
  make: (key: string) => Made,
): (key: string) => Made {
  const kept = new Map<string, Made>();
  return key => {
    const made = kept.get(key) ?? make(key);
    kept.set(key, made);
    return made;
  };
}
