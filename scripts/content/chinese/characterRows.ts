import { readTable } from '../files';

type Override = Record<'char' | 'pinyin' | 'radical' | 'structure' | 'traditional' | 'en', string>;

/** An attribute is absent or empty unless it is overridden. */
export type CharacterRow = Partial<Override> & { zh: string; kk: string };

export function readCharacterRows(): CharacterRow[] {
  const overrides = new Map(
    readTable<Override>('character-overrides.tsv').map((row) => [row.char, row]),
  );
  return readTable<{ char: string; kk: string }>('characters.tsv').map(({ char, kk }) => ({
    ...overrides.get(char),
    zh: char,
    kk,
  }));
}
