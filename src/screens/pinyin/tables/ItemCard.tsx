import type { PinyinItem } from '@tildes/domain/pinyin/lessons';
import type { ReactNode } from 'react';

import { usePlayback } from '@/components/audio/usePlayback';
import { KazakhMeaning } from '@/components/lessons/KazakhMeaning';
import { getSpelling } from '@/components/lessons/KazakhText';
import { PinyinText } from '@/components/PinyinText';
import { Row } from '@/components/Row';
import { Tile } from '@/components/Tile';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getPinyinSounds } from '@/content/syllableAudio';
import { useI18n } from '@/i18n/useI18n';
import { selectKazakhScript, useSettings } from '@/storage/settings';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

/** How to say `item`, and a character that has its sound. */
export function ItemCard({ item: { hint, example } }: { item: PinyinItem }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { playSounds } = usePlayback();
  useAnnouncement(getSpelling(hint, useSettings(selectKazakhScript)));
  return (
    <Row gap={SPACING.md} style={styles.card}>
      <KazakhMeaning text={hint} variant="label" style={layoutStyles.fill} />
      <Tile
        aria-label={t('pinyin.example', { text: example.zh })}
        onPress={() => playSounds(getPinyinSounds(example.pinyin))}
        style={styles.example}
      >
        <PinyinText text={example.zh} pinyin={example.pinyin} align="center" />
        <KazakhMeaning text={example} variant="caption" color="textSecondary" align="center" />
      </Tile>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.sm,
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentTint,
  },
  example: { minWidth: 88, maxWidth: '38%', padding: SPACING.sm },
}));
