import {
  BLEND_PARTS,
  spellBlendPart,
  type Blend,
  type BlendPart,
} from '@tildes/domain/pinyin/blending';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { KazakhMeaning } from '@/components/lessons/KazakhMeaning';
import { Row } from '@/components/Row';
import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/toneColors';

import { PinyinTile } from '../PinyinTile';
import { TileGrid } from '../TileGrid';

export const NO_MEDIAL_SYMBOL = '–';

interface BlendCardProps {
  blend: Blend;
  selectedPart: BlendPart;
  /** The part that is playing, or `syllable` for the whole. */
  activeId: string | undefined;
  onSelectPart: (part: BlendPart) => void;
}

export function BlendCard({
  blend,
  selectedPart,
  activeId,
  onSelectPart,
}: BlendCardProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const toneColor = TONE_COLORS[blend.tone];
  return (
    <Card style={styles.card}>
      {/* Android drops the radius of a flattened view that later gains a background. */}
      <View collapsable={false} style={[styles.result, activeId === 'syllable' && styles.active]}>
        <Row gap={SPACING.lg}>
          <AppText language="zh" variant="display" weight="500" fixedSize={48}>
            {blend.example.char}
          </AppText>
          <AppText language="en" variant="display" fixedSize={48} color={toneColor}>
            {blend.example.pinyin}
          </AppText>
        </Row>
        <KazakhMeaning text={blend.example.kk} color="textSecondary" align="center" />
      </View>
      <TileGrid columnCount={BLEND_PARTS.length}>
        {BLEND_PARTS.map((part) => (
          <PinyinTile
            key={part}
            text={spellBlendPart(blend, part) || NO_MEDIAL_SYMBOL}
            aria-label={t(`pinyin.part-${part}`)}
            aria-valuetext={spellBlendPart(blend, part) || t('pinyin.noMedial')}
            color={part === 'tone' ? toneColor : 'text'}
            isSelected={part === selectedPart}
            onPress={() => onSelectPart(part)}
            style={activeId === part && styles.active}
          >
            <AppText variant="caption" color="textHint">
              {t(`pinyin.part-${part}`)}
            </AppText>
          </PinyinTile>
        ))}
      </TileGrid>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexGrow: 1, padding: SPACING.md },
  result: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  active: { backgroundColor: colors.warningTint },
}));
