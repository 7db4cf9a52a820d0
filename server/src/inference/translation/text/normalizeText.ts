import type { SpokenLanguage } from '@tildes/domain/languages';

const INVISIBLE_CHARACTERS =
  /\u034F|[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/gu;
const FULL_WIDTH_ALPHANUMERICS = /[０-９Ａ-Ｚａ-ｚ]/gu;
const FULL_WIDTH_FORMS = /[\uFF01-\uFF5E]/gu;
const FULL_WIDTH_OFFSET = 0xfee0;
const APOSTROPHE_VARIANTS = /(?<=\p{Script=Latin})[‘’ʼ`´](?=\p{Script=Latin})/gu;

/**
 * Brings one line of text into the form that the model was trained on.
 * NFKC is avoided because it turns 10⁹ into 109 and changes Chinese punctuation.
 */
export function normalizeText(text: string, language: SpokenLanguage): string {
  return text
    .toWellFormed()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\p{White_Space}/gu, ' ')
    .replace(/\p{Cc}/gu, '')
    .normalize('NFC')
    .replace(language === 'zh' ? FULL_WIDTH_ALPHANUMERICS : FULL_WIDTH_FORMS, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(APOSTROPHE_VARIANTS, "'")
    .replace(/ +/g, ' ')
    .trim();
}
