import type { SpokenLanguage } from '@tildes/domain/languages';
import type { ByLanguage } from '../wordPattern';
import { parseNumbers } from './parseNumbers';

/** A function receives the numeric value of each capture group. */
type Idiom = [pattern: RegExp, replacement: string | ((...values: number[]) => string)];

const ONE_HALF: Idiom = [/(?<![\d/])1\/2(?![\d/])|二分之一|екіден бір\p{L}*/gu, '0.5'];

const IDIOMS: ByLanguage<Idiom[]> = {
  kk: [
    [/екі есе (?=аз|кем|қысқар)/g, 'жартысы '],
    [/(?:бірнеше|ондаған|жүздеген) (?:жүз|мың|милли\p{L}+)/gu, 'көп'],
    // In Xinjiang, бесінші ай is May, so the ordinal is not a number of months.
    [/(?<=нш[ыі] |\d-)(?=ай)/g, '_'],
    [/(?<=бір|екі|үш) жеті(?=ден|ге| бо)/g, ' апта'],
    [/ширек (?=сағат)/g, '0.25 '],
    [/ юань (\S+) мао\p{L}*/gu, (mao) => ` бүтін ${mao} юань`],
  ],
  zh: [
    [/(?<=点)一刻|一刻钟/g, '15分'],
    [/翻了?一?[倍番]|加倍/g, '双倍'],
    [
      /(\d\d|二十) ?世纪 ?(\d0|.十) ?(?=年代)/g,
      (century, decade) => `${100 * (century - 1) + decade}`,
    ],
    // 打八折 charges 80%, which the other languages call a discount of 20%.
    [
      /([\d一二三四五六七八九])[.点]?([\d一二三四五六七八九]) ?折/g,
      (tens, ones) => `${100 - 10 * tens - ones}%`,
    ],
    [/([\d一二三四五六七八九]) ?折/g, (tens) => `${100 - 10 * tens}%`],
    [/([二两三四五六七八九])成(?![人年员功绩])/g, (tens) => `${10 * tens}%`],
  ],
  en: [
    [/\ban? (\w+) and a half/g, '1.5 $1'],
    [/quarter of an (?=hour)/g, '0.25 '],
    [/half past (\w+)/g, (hour) => `${hour}:30`],
    [/quarter past (\w+)/g, (hour) => `${hour}:15`],
    [/(?:several|few) (?:hundred|thousand|[mb]illion)/g, 'many'],
    [/ yuan (\w+) mao/g, (mao) => ` point ${mao} yuan`],
    [/below zero/g, 'below'],
  ],
  ru: [
    [/четверть (?=часа)/g, '0.25 '],
    [/(?<=целых )(\S+) сотых/g, (hundredths) => `0 ${hundredths}`],
    [/ юан\p{L}+ (\S+) мао/gu, (mao) => ` целых ${mao} юаня`],
    // Russian names the hour in progress: половина девятого is 8:30.
    [/(?<!\p{L})пол(?:овин[аеуы] |-)?(\p{L}+[ое]го)(?!\p{L})/gu, (hour) => `${hour - 1}:30`],
    [/(?<=минут )(\p{L}+[ое]го)(?!\p{L})/gu, (hour) => `${hour - 1}`],
  ],
};

/** Rewrites expressions whose numbers differ between languages, so that they parse alike. */
export function rewriteIdioms(text: string, language: SpokenLanguage): string {
  return [ONE_HALF, ...IDIOMS[language]].reduce((result, [pattern, replacement]) => {
    if (typeof replacement === 'string') return result.replace(pattern, replacement);
    return result.replace(pattern, (idiom, ...groupsOffsetAndInput: string[]) => {
      const groups = groupsOffsetAndInput.slice(0, -2);
      const values = groups.flatMap((group) =>
        parseNumbers(group, language).map(({ value }) => value),
      );
      return values.length === groups.length ? replacement(...values) : idiom;
    });
  }, text);
}
