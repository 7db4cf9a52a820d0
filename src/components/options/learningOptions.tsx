import { KAZAKH_LANGUAGES } from '@tildes/domain/languages';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { useVoiceStatus } from '@/services/audio/useAudioState';
import { updateSettings, useSettings } from '@/storage/settings';

import { ListRow } from '../ListRow';
import type { SegmentedControlProps } from '../SegmentedControl';
import { ChoiceRow } from './OptionRow';

function createNumberOptions(values: number[]): SegmentedControlProps<number>['options'] {
  return values.map((value) => ({ value, label: String(value), language: 'en' }));
}

/** Has no effect while the interface is Kazakh, so it is listed only for other languages. */
export function KazakhScriptOption(): ReactNode {
  const { t } = useI18n();
  return (
    <ChoiceRow
      icon="create-outline"
      label={t('options.kazakhScript')}
      options={KAZAKH_LANGUAGES.map((value) => ({ value, label: t(`options.script-${value}`) }))}
      value={useSettings((settings) => settings.kazakhScript)}
      onChange={(kazakhScript) => updateSettings({ kazakhScript })}
    />
  );
}

export function RepeatCountOption(): ReactNode {
  return (
    <ChoiceRow
      icon="repeat-outline"
      label={useI18n().t('options.repeatCount')}
      options={createNumberOptions([1, 2, 3, 4, 5])}
      value={useSettings((settings) => settings.repeatCount)}
      onChange={(repeatCount) => updateSettings({ repeatCount })}
    />
  );
}

export function DailyGoalOption(): ReactNode {
  return (
    <ChoiceRow
      icon="flag-outline"
      label={useI18n().t('options.dailyGoal')}
      options={createNumberOptions([5, 10, 20, 30, 50])}
      value={useSettings((settings) => settings.dailyGoal)}
      onChange={(dailyGoal) => updateSettings({ dailyGoal })}
    />
  );
}

export function LessonVoiceOption(): ReactNode {
  const { t } = useI18n();
  const selectedVoice = useSettings((settings) => settings.lessonVoice);
  const voices = ['bundled', 'device'] as const;
  const rowProps = { icon: 'person-circle-outline', label: t('options.lessonVoice') } as const;

  if (useVoiceStatus('kk-Cyrl') !== 'installed') {
    return <ListRow {...rowProps} description={t('options.lessonVoiceHint')} />;
  }
  return (
    <ChoiceRow
      {...rowProps}
      options={voices.map((value) => ({ value, label: t(`options.lessonVoice-${value}`) }))}
      value={selectedVoice}
      onChange={(lessonVoice) => updateSettings({ lessonVoice })}
    />
  );
}

export function PinyinVoiceOption(): ReactNode {
  const { t } = useI18n();
  const voices = ['A', 'B'] as const;
  return (
    <ChoiceRow
      icon="people-outline"
      label={t('options.pinyinVoice')}
      options={voices.map((value) => ({ value, label: t(`options.pinyinVoice-${value}`) }))}
      value={useSettings((settings) => settings.pinyinVoice)}
      onChange={(pinyinVoice) => updateSettings({ pinyinVoice })}
    />
  );
}
