import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { ChineseWordRow } from '@/components/lessons/ChineseWordRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { getPinyinIllustration } from '@/content/pinyinLessons';
import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

import type { Mistake } from './useExercise';

const MIN_GOOD_RATIO = 0.7;
const PICTURES_BY_VERDICT = { perfect: 'trophy', good: 'glowing-star', weak: 'seedling' };

function getScoreCategory(score: number, total: number): keyof typeof PICTURES_BY_VERDICT {
  if (score === total) return 'perfect';
  return score / total >= MIN_GOOD_RATIO ? 'good' : 'weak';
}

function formatChoice({ question: { blank }, choice }: Mistake): string {
  return blank ? `${blank.before}${choice}${blank.after}` : choice;
}

export function ScoreView({ total, mistakes }: { total: number; mistakes: Mistake[] }): ReactNode {
  const { t } = useI18n();
  const score = total - mistakes.length;
  const verdict = getScoreCategory(score, total);
  return (
    <>
      <Card style={styles.summary}>
        <Illustration svg={getPinyinIllustration(PICTURES_BY_VERDICT[verdict])} size={88} />
        <AppText language="en" variant="display">{`${score} / ${total}`}</AppText>
        <AppText variant="cardTitle" color="textSecondary" align="center">
          {t(`pinyin.verdict-${verdict}`)}
        </AppText>
      </Card>
      {mistakes.length > 0 && (
        <>
          <SectionTitle>{t('pinyin.mistakes')}</SectionTitle>
          <ListGroup>
            {mistakes.map((mistake) => (
              <ChineseWordRow key={mistake.question.word.zh} word={mistake.question.word}>
                <AppText variant="caption" color="error" align="end">
                  {t('pinyin.yourAnswer', { answer: formatChoice(mistake) })}
                </AppText>
              </ChineseWordRow>
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
