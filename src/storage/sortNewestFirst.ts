export function sortNewestFirst<Item extends { createdAt: string }>(items: Iterable<Item>): Item[] {
  // ISO timestamps sort as plain strings.
  return [...items].sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}
