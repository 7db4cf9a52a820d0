/** The index of `character` in every generated character file, or -1 if it is not listed. */
export function findCharacterIndex(character: string): number {
  const glyphs: string[] = require('./generated/characters/glyphs.json');
  return glyphs.indexOf(character);
}

/** Tells whether `character` is among the 2,000 that have a detail screen. */
export function isListedCharacter(character: string): boolean {
  return findCharacterIndex(character) !== -1;
}
