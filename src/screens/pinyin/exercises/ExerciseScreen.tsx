import { EXERCISE_TYPES } from '@tildes/domain/pinyin/exercises';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/lessons/DoubleTapGuard';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { ProgressCount } from '@/components/lessons/ProgressCount';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';

import { OptionGrid } from './OptionGrid';
import { QuestionCard } from './QuestionCard';
import { ScoreView } from './ScoreView';
import { useExercise } from './useExercise';

export function ExerciseScreen(): ReactNode {
  const { t } = useI18n();
  const params = useLocalSearchParams<{ type: string }>();
  const type = EXERCISE_TYPES.find((name) => name === params.type) ?? EXERCISE_TYPES[0];
  const { questions, questionIndex, choice, mistakes, ...actions } = useExercise(type);
  const question = questions.at(questionIndex);
  const header = <LessonHeader title={t(`pinyin.exercise-${type}`)} />;

  if (!question) {
    return (
      <Screen
        key="score"
        header={header}
        footer={
          <DoubleTapGuard>
            <Button icon="refresh" label={t('pinyin.newRound')} onPress={actions.restartExercise} />
          </DoubleTapGuard>
        }
      >
        <ScoreView total={questions.length} mistakes={mistakes} />
      </Screen>
    );
  }

  const isAnswered = choice !== null;
  const footer = (
    <>
      <OptionGrid question={question} choice={choice} onChoose={actions.chooseOption} />
      <Button
        label={t('pinyin.nextQuestion')}
        disabled={!isAnswered}
        onPress={actions.showNextQuestion}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Row>
        <ProgressBar
          label={t('pinyin.progress')}
          value={questionIndex + Number(isAnswered)}
          max={questions.length}
          style={layoutStyles.fill}
        />
        <ProgressCount value={questionIndex + 1} max={questions.length} />
      </Row>
      <QuestionCard key={questionIndex} question={question} choice={choice} />
    </Screen>
  );
}
