const MAX_SENSE_COUNT = 3;
const MAX_MEANING_LENGTH = 36;

/** CC-CEDICT senses that are cross-references, names, rare uses or unfit for a child. */
const EXCLUDED_SENSE =
  /surname|variant of|used in|abbr\.|\bpr\.|^CL:|^see |slang|vulgar|derog|archaic|dialect|\((old|Tw)\)|Kangxi|\bsex/i;

function removeNotes(sense: string): string {
  const text = sense.replace(/\s*\([^()]*\)/g, '');
  return text === sense ? text.trim() : removeNotes(text);
}

/** Shortens a CC-CEDICT definition to its first plain senses. Returns '' if it has none. */
export function summarizeDefinition(definition: string): string {
  const senses = definition
    .split('/')
    .filter((sense) => !EXCLUDED_SENSE.test(sense))
    .flatMap((sense) => removeNotes(sense).split(/;\s*/))
    .filter((sense) => sense !== '' && !/\p{Script=Han}|\d/u.test(sense));
  return [...new Set(senses)]
    .slice(0, MAX_SENSE_COUNT)
    .filter(
      (_, index, all) =>
        index === 0 || all.slice(0, index + 1).join('; ').length <= MAX_MEANING_LENGTH,
    )
    .join('; ');
}
