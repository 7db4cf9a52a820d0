declare module 'hanzi' {
  export interface DictionaryEntry {
    traditional: string;
    /** With a tone number, `u:` for ü and a capital for a proper noun: `Lu:3`. */
    pinyin: string;
    /** Senses separated by "/". */
    definition: string;
  }

  export function start(): void;
  export function definitionLookup(word: string, script: 's'): DictionaryEntry[] | undefined;
}
