import { getProgress, type WordStatus } from '@tildes/domain/study/scheduling';
import type { Word } from '@tildes/domain/study/word';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { FavouriteButton } from '@/components/FavouriteButton';
import { Row } from '@/components/Row';
import { useI18n } from '@/i18n/useI18n';
import { useRecords } from '@/storage/recordRepository';
import { toggleFavouriteWord, wordProgressRepository } from '@/storage/study';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { MOTION_DURATION_MS, SPACING, type StatusColor } from '@/theme/tokens';

import { ChineseFace, KazakhFace } from './WordFaces';

const STATUS_COLORS: Record<WordStatus, StatusColor> = {
  new: 'accent',
  learning: 'warning',
  known: 'success',
};

export interface WordCardProps {
  word: Word;
  isRevealed: boolean;
  isChineseFirst?: boolean;
}

export function WordCard({ word, isRevealed, isChineseFirst = false }: WordCardProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const progressState = useRecords(wordProgressRepository);
  const { status, favourite } = getProgress(progressState.records, word.id);
  const [FrontFace, BackFace] = isChineseFirst
    ? [ChineseFace, KazakhFace]
    : [KazakhFace, ChineseFace];

  return (
    <Card style={styles.card}>
      <Row style={styles.top}>
        <Badge
          color={STATUS_COLORS[status]}
          label={`${t(`words.status-${status}`)} · ${t(`wordCategories.${word.category}`)}`}
          style={layoutStyles.shrink}
        />
        <FavouriteButton
          isFavourite={favourite}
          disabled={progressState.status !== 'ready'}
          onPress={() => toggleFavouriteWord(word.id)}
        />
      </Row>
      <View key={word.id} style={styles.faces}>
        <FrontFace word={word} />
        {isRevealed && (
          <>
            <View style={styles.divider} />
            <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)}>
              <BackFace word={word} />
            </Animated.View>
          </>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexGrow: 1, gap: 0, paddingTop: SPACING.xs },
  top: { justifyContent: 'space-between', marginEnd: -SPACING.md },
  faces: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.md },
  divider: { height: 1, marginHorizontal: '18%', backgroundColor: colors.border },
}));
