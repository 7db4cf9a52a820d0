import { convertCyrillicToSkeleton } from './skeleton';

/**
 * Letter sequences of international words and names that the per-letter rules misspell. A
 * lookaround matches skeleton letters, in which й stands for и too.
 */
const FRAGMENTS = `
  ультр (?<=[мксз])ульт (?<=[пвм])ульс ульф фильм фильтр вольт (?<=[фмз]а)льт(?=[оейр])
  (?<=[вф][ае])льд(?![аеы]) (?<=[аео])льн(?=[йо]) (?<=[аей])льв (?<=[ео])льф льск
  электр эконом эколог энерг эффект экспер энцефал (?<=[ай])эдр
  ляц ляж ляск лятор (?<=у)лянт (?<=[бдмртш])ю(?=[^аеоұыйу][^аеоұыйу]|[рл][^ы]) (?<=^|^а|[^аеоұыйу])лю(?=[бзкмпрт]|ст) бюр бюдж пьют
  (?<=^)нью (?<=^)фью (?<=^)кью (?<=^)хью (?<=^)йо
  (?<=...)оид(?![аеоы]) (?<=.[^л])иум (?<=[аеойу].+)иус(?!ы) (?<=..)иант (?<=.[^аеоұ])иал(?![аығқм])
  центр (?<=[кп])ц(?=[йе]) нцип нцеп нцерт (?<=р)ц(?=$|[вго]) (?<=^|[нрвм])щ
  (?<=^|[^аеоұыйу])уэ(?![вн]|рт) (?<=а)э(?!в|кт) (?<=о)э(?=л)
`
  .trim()
  .split(/\s+/);

/** The Cyrillic text of a fragment, between its optional lookbehind and lookahead. */
const FRAGMENT_TEXT = /(?<=^|\))[а-я]+(?=\(|$)/;

const SPELLING_BY_SKELETON = new Map(
  FRAGMENTS.flatMap((fragment) => fragment.match(FRAGMENT_TEXT) ?? []).map((text) => [
    convertCyrillicToSkeleton(text),
    text,
  ]),
);

const FRAGMENT_SKELETON = new RegExp(
  FRAGMENTS.map((fragment) => fragment.replace(FRAGMENT_TEXT, convertCyrillicToSkeleton)).join('|'),
  'y',
);

/** A Cyrillic spelling and the number of skeleton letters that it covers. */
export type Spelling = [text: string, letterCount: number];

/** The spelling of the loanword fragment that starts at `index` in `skeleton`, if there is one. */
export function spellFragment(skeleton: string, index: number): Spelling | undefined {
  FRAGMENT_SKELETON.lastIndex = index;
  const letters = FRAGMENT_SKELETON.exec(skeleton)?.[0];
  return letters ? [SPELLING_BY_SKELETON.get(letters) ?? letters, letters.length] : undefined;
}
