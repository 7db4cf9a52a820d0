import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { Tile } from '@/components/Tile';
import illustrations from '@/content/generated/illustrations/photo.json';
import { useI18n } from '@/i18n/useI18n';
import { PHOTO_MODES, updateSettings, useSettings } from '@/storage/settings';
import { SPACING } from '@/theme/tokens';

const MODE_ILLUSTRATIONS = {
  general: illustrations['framed-picture'],
  lab: illustrations['test-tube'],
  bill: illustrations.receipt,
};

export function ModeSelector(): ReactNode {
  const { t } = useI18n();
  const selectedMode = useSettings((settings) => settings.photoMode);
  return (
    <View role="radiogroup" aria-label={t('photo.mode')} style={styles.group}>
      {PHOTO_MODES.map((photoMode) => (
        <Tile
          key={photoMode}
          role="radio"
          aria-checked={photoMode === selectedMode}
          isSelected={photoMode === selectedMode}
          onPress={() => updateSettings({ photoMode })}
          style={styles.mode}
        >
          <Illustration svg={MODE_ILLUSTRATIONS[photoMode]} size={36} />
          <AppText variant="button" align="center">
            {t(`photo.mode-${photoMode}`)}
          </AppText>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.sm },
  mode: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
});
