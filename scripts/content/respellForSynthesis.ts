const SYLLABIC_U = /(?<=[бвгғджзйкқлмнңпрстфхһцчшщ])у|^у(?![аәеиоөұүыі])/g;
const HARMONY_VOWEL = /[аоұыяәеөүі]/g;

function respellWord(word: string): string {
  return word.replace(SYLLABIC_U, (_, offset: number) => {
    const nearestVowel =
      word.slice(0, offset).match(HARMONY_VOWEL)?.at(-1) ?? word.match(HARMONY_VOWEL)?.[0] ?? 'а';
    return 'әеөүі'.includes(nearestVowel) ? 'үу' : 'ұу';
  });
}

/** eSpeak reads у as the consonant /w/, so where у is a vowel it is respelled as ұу or үу. */
export function respellForSynthesis(text: string): string {
  return text.toLowerCase().replace(/\p{L}+/gu, respellWord);
}
