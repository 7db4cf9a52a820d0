import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { FONT_SIZES, updateSettings, useSettings } from '@/storage/settings';
import { BUBBLE_COLORS, PAGE_COLORS } from '@/theme/tokens';

import { ToggleRow } from '../ToggleRow';
import { ColorSwatches } from './ColorSwatches';
import { ChoiceRow, OptionRow } from './OptionRow';

export function BubbleColorOption(): ReactNode {
  const label = useI18n().t('options.bubbleColor');
  return (
    <OptionRow icon="color-palette-outline" label={label}>
      <ColorSwatches
        label={label}
        colorsByName={BUBBLE_COLORS}
        selectedName={useSettings((settings) => settings.bubbleColor)}
        onSelect={(bubbleColor) => updateSettings({ bubbleColor })}
      />
    </OptionRow>
  );
}

/** Choosing a colour ends eye-comfort mode, which has a page colour of its own. */
export function PageColorOption(): ReactNode {
  const label = useI18n().t('options.pageColor');
  return (
    <OptionRow icon="color-fill-outline" label={label}>
      <ColorSwatches
        label={label}
        colorsByName={PAGE_COLORS}
        selectedName={useSettings((settings) => settings.pageColor)}
        onSelect={(pageColor) => updateSettings({ pageColor, eyeCare: false })}
      />
    </OptionRow>
  );
}

export function EyeCareOption(): ReactNode {
  return (
    <ToggleRow
      icon="eye-outline"
      label={useI18n().t('options.eyeCare')}
      isOn={useSettings((settings) => settings.eyeCare)}
      onChange={(eyeCare) => updateSettings({ eyeCare })}
    />
  );
}

export function FontSizeOption(): ReactNode {
  return (
    <ChoiceRow
      icon="text-outline"
      label={useI18n().t('options.fontSize')}
      options={FONT_SIZES.map((value) => ({ value, label: value, language: 'en' }))}
      value={useSettings((settings) => settings.fontSize)}
      onChange={(fontSize) => updateSettings({ fontSize })}
    />
  );
}

export function ArabicFontOption(): ReactNode {
  const { t } = useI18n();
  const fonts = ['naskh', 'sans'] as const;
  return (
    <ChoiceRow
      icon="brush-outline"
      label={t('options.arabicFont')}
      options={fonts.map((value) => ({ value, label: t(`options.font-${value}`) }))}
      value={useSettings((settings) => settings.arabicFont)}
      onChange={(arabicFont) => updateSettings({ arabicFont })}
    />
  );
}

export function PinyinOption(): ReactNode {
  return (
    <ToggleRow
      icon="language-outline"
      label={useI18n().t('options.showPinyin')}
      isOn={useSettings((settings) => settings.showPinyin)}
      onChange={(showPinyin) => updateSettings({ showPinyin })}
    />
  );
}

export function LayoutOption(): ReactNode {
  const { t } = useI18n();
  const layouts = ['stacked', 'sideBySide'] as const;
  return (
    <ChoiceRow
      icon="grid-outline"
      label={t('options.layout')}
      options={layouts.map((value) => ({ value, label: t(`options.layout-${value}`) }))}
      value={useSettings((settings) => settings.layout)}
      onChange={(layout) => updateSettings({ layout })}
    />
  );
}
