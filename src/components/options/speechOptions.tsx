import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { SPEECH_RATE_RANGE, updateSettings, useSettings } from '@/storage/settings';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { DirectionView } from '../DirectionView';
import { ListRow } from '../ListRow';
import { ToggleRow } from '../ToggleRow';

export function SpeechRateOption(): ReactNode {
  const { t, isRtl } = useI18n();
  const colors = useColors();
  const speechRate = useSettings((settings) => settings.speechRate);
  // Feeding each change back into the slider would make its thumb jitter on Android.
  const [rateAtDragStart, setRateAtDragStart] = useState<number | null>(null);

  return (
    <View>
      <ListRow
        icon="speedometer-outline"
        label={t('options.speechRate')}
        value={`${speechRate.toFixed(1)}×`}
        valueLanguage="en"
      />
      {/* The platforms' sliders disagree about right-to-left layout, so it is inverted here. */}
      <DirectionView direction="ltr">
        <Slider
          accessibilityLabel={t('options.speechRate')}
          inverted={isRtl}
          minimumValue={SPEECH_RATE_RANGE.min}
          maximumValue={SPEECH_RATE_RANGE.max}
          step={0.1}
          value={rateAtDragStart ?? speechRate}
          onSlidingStart={() => setRateAtDragStart(speechRate)}
          onValueChange={(rate) => updateSettings({ speechRate: Number(rate.toFixed(1)) })}
          onSlidingComplete={() => setRateAtDragStart(null)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.onPrimarySecondary}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </DirectionView>
    </View>
  );
}

export function StopAfterPauseOption(): ReactNode {
  return (
    <ToggleRow
      icon="mic-outline"
      label={useI18n().t('options.stopAfterPause')}
      isOn={useSettings((settings) => settings.stopAfterPause)}
      onChange={(stopAfterPause) => updateSettings({ stopAfterPause })}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginTop: -SPACING.md, marginBottom: SPACING.xs },
});
