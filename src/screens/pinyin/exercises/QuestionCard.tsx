import type { Question } from '@tildes/domain/pinyin/exercises';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/audio/PlayButton';
import { Card } from '@/components/Card';
import { DirectionView } from '@/components/DirectionView';
import { KazakhMeaning } from '@/components/lessons/KazakhMeaning';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { getPinyinSounds } from '@/content/syllableAudio';
import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

const MIN_TALL_SCREEN_HEIGHT = 760;
const PINYIN_PROPS = {
  language: 'en',
  variant: 'resultLarge',
  fixedSize: 34,
  align: 'center',
} as const;

interface QuestionCardProps {
  question: Question;
  /** Null until the question is answered. */
  choice: string | null;
}

/** The instruction, which the feedback replaces once the question is answered. */
function Prompt({ question: { blank, answer }, choice }: QuestionCardProps): ReactNode {
  const { t } = useI18n();
  if (choice === null) {
    return (
      <Notice
        color="accent"
        icon="help-circle"
        message={t(blank ? 'pinyin.prompt-fill' : 'pinyin.prompt-recognise')}
      />
    );
  }
  return choice === answer ? (
    <Notice isAnnounced color="success" icon="checkmark-circle" message={t('pinyin.correct')} />
  ) : (
    <Notice color="error" icon="close-circle" message={t('pinyin.incorrect', { answer })} />
  );
}

export function QuestionCard({ question, choice }: QuestionCardProps): ReactNode {
  const isAnswered = choice !== null;
  const styles = useStyles();
  const wordSize = useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT ? 44 : 80;
  const { word, blank, answer } = question;
  return (
    <>
      <Prompt question={question} choice={choice} />
      <Card style={styles.card}>
        {blank ? (
          <>
            <AppText language="zh" variant="display" weight="500" fixedSize={wordSize}>
              {word.zh}
            </AppText>
            <DirectionView accessible direction="ltr" style={styles.pinyin}>
              <AppText {...PINYIN_PROPS}>{blank.before}</AppText>
              <AppText {...PINYIN_PROPS} color="accent" style={styles.blank}>
                {isAnswered ? answer : '?'}
              </AppText>
              <AppText {...PINYIN_PROPS}>{blank.after}</AppText>
            </DirectionView>
          </>
        ) : (
          <AppText {...PINYIN_PROPS} fixedSize={46}>
            {word.pinyin}
          </AppText>
        )}
        <Row gap={SPACING.md}>
          <PlayButton variant="primary" getSounds={() => getPinyinSounds(word.pinyin)} />
          {/* Before the answer, the meaning would reveal which word to pick. */}
          {(blank || isAnswered) && (
            <KazakhMeaning text={word} variant="bodyLarge" style={layoutStyles.shrink} />
          )}
        </Row>
      </Card>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  pinyin: { flexDirection: 'row', marginBottom: SPACING.xs },
  blank: {
    minWidth: MIN_TOUCH_SIZE,
    marginHorizontal: 2,
    paddingHorizontal: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.iconWell,
    backgroundColor: colors.accentTint,
  },
}));
