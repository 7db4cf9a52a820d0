import {
  isKazakh,
  KAZAKH_LANGUAGES,
  LANGUAGES,
  SPOKEN_LANGUAGES,
  type KazakhLanguage,
} from '@tildes/domain/languages';
import { z } from 'zod';
import { useStore } from 'zustand';

import { createValueRepository } from './valueRepository';

export const INTERFACE_LANGUAGES = ['kk-Arab', 'kk-Cyrl', 'zh', 'en'] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

export const FONT_SIZES = ['S', 'M', 'L', 'XL'] as const;
const BUBBLE_COLOR_NAMES = ['blue', 'green', 'yellow', 'pink'] as const;
const PAGE_COLOR_NAMES = ['grey', 'blue', 'green', 'pink'] as const;
export const PHOTO_MODES = ['general', 'lab', 'bill'] as const;
export const SPEECH_RATE_RANGE = { min: 0.5, max: 2 };

const languagePairSchema = z
  .object({ source: z.enum(LANGUAGES), target: z.enum(LANGUAGES) })
  .catch({ source: 'kk-Cyrl', target: 'zh' });

// Every field has a default, so data stored before a field existed needs no migration.
const settingsSchema = z.object({
  /** Null until the first-launch screen has been answered. */
  uiLang: z.enum(INTERFACE_LANGUAGES).nullable().catch(null),
  /** The script of photos and lessons while the interface is not Kazakh. */
  kazakhScript: z.enum(KAZAKH_LANGUAGES).catch('kk-Cyrl'),
  bubbleColor: z.enum(BUBBLE_COLOR_NAMES).catch('blue'),
  fontSize: z.enum(FONT_SIZES).catch('M'),
  arabicFont: z.enum(['naskh', 'sans']).catch('naskh'),
  showPinyin: z.boolean().catch(true),
  layout: z.enum(['stacked', 'sideBySide']).catch('stacked'),
  pageColor: z.enum(PAGE_COLOR_NAMES).catch('grey'),
  eyeCare: z.boolean().catch(false),
  speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max).catch(1),
  voiceId: z.partialRecord(z.enum(SPOKEN_LANGUAGES), z.string()).catch({}),
  stopAfterPause: z.boolean().catch(false),
  /** Whether Kazakh lessons play the bundled audio or use the device's Kazakh voice. */
  lessonVoice: z.enum(['bundled', 'device']).catch('bundled'),
  pinyinVoice: z.enum(['A', 'B']).catch('A'),
  repeatCount: z.int().min(1).max(5).catch(2),
  dailyGoal: z.int().min(1).catch(10),
  translateLanguages: languagePairSchema,
  /** `source` is the bottom half of the Conversation screen, `target` the top half. */
  conversationLanguages: languagePairSchema,
  photoMode: z.enum(PHOTO_MODES).catch('lab'),
  pinHash: z.string().nullable().catch(null),
  failedTries: z.int().min(0).catch(0),
  lockUntil: z.iso.datetime().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

const settingsRepository = createValueRepository(
  'settings',
  { schema: settingsSchema },
  settingsSchema.parse({}),
);

export const loadSettings = settingsRepository.loadValue;

export function getSettings(): Settings {
  return settingsRepository.store.getState().value;
}

export function updateSettings(changes: Partial<Settings>): Promise<boolean> {
  return settingsRepository.saveValue({ ...getSettings(), ...changes });
}

export function useSettings<Selection>(select: (settings: Settings) => Selection): Selection {
  return useStore(settingsRepository.store, (state) => select(state.value));
}

/** The script in which photos and lessons show Kazakh. */
export function selectKazakhScript({ uiLang, kazakhScript }: Settings): KazakhLanguage {
  return uiLang !== null && isKazakh(uiLang) ? uiLang : kazakhScript;
}
