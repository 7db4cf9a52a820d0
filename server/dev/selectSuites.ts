/** Returns the suites with the given `names`, or all of them if `names` is empty. */
export function selectSuites<Suite extends { name: string }>(
  suites: Suite[],
  names: string[],
): Suite[] {
  if (names.length === 0) return suites;
  return names.map((name) => {
    const suite = suites.find((candidate) => candidate.name === name);
    if (suite) return suite;
    const knownNames = suites.map((candidate) => candidate.name).join(', ');
    throw new Error(`Unknown suite "${name}". Expected one of: ${knownNames}.`);
  });
}
