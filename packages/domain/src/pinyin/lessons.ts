import type { ChineseText, KazakhSpellings } from './character';

export type PinyinItemKind =
  'initial' | 'simpleFinal' | 'compoundFinal' | 'nasalFinal' | 'whole' | 'tone';

export interface PinyinItem {
  id: string;
  kind: PinyinItemKind;
  text: string;
  /** The syllable that each voice says for `text`, which is the key of its clip. */
  audioA: string;
  audioB: string;
  /** The nearest sound in Kazakh letters. */
  approximation: KazakhSpellings;
  hint: KazakhSpellings;
  example: ChineseText;
}

export interface TextbookScene {
  setting: 'meadow' | 'water' | 'sand' | 'night';
  /** Illustration names: the subject, then what is in the sky, the background and the foreground. */
  pictures: string[];
}

export interface TextbookPage {
  letters: string[];
  syllables: string[];
  scene: TextbookScene;
  words: (ChineseText & { picture: string })[];
  rhyme: ChineseText[];
}
