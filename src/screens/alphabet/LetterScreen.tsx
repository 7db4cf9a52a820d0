import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { Pager } from '@/components/lessons/Pager';
import { RepeatButton } from '@/components/lessons/RepeatButton';
import { useLessonSounds } from '@/components/lessons/useLessonSounds';
import { WordListItem } from '@/components/lessons/WordListItem';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { loadLetters } from '@/content/letters';
import { findWord } from '@/content/words';
import { useI18n } from '@/i18n/useI18n';
import type { Sound } from '@/services/audio/sounds';

import { LetterCard } from './LetterCard';
import { PracticeCard } from './PracticeCard';
import { useAlphabetScript } from './useAlphabetScript';

export function LetterScreen(): ReactNode {
  const { t } = useI18n();
  const script = useAlphabetScript();
  const params = useLocalSearchParams<{ letter: string }>();
  const { getKazakhSounds } = useLessonSounds();
  const letters = loadLetters(script);
  const index = Math.max(
    0,
    letters.findIndex(({ id }) => id === params.letter),
  );
  const letter = letters[index];
  const examples = letter.examples.flatMap((id) => findWord(id) ?? []);
  const getSounds = (): Sound[] => getKazakhSounds(letter.audio);

  return (
    <Screen
      header={<LessonHeader title={t(`alphabet.title-${script}`)} />}
      footer={
        <Pager
          catalogue="alphabet"
          index={index}
          count={letters.length}
          onChange={(nextIndex) => router.setParams({ letter: letters[nextIndex].id })}
        >
          <RepeatButton key={index} getSounds={getSounds} />
        </Pager>
      }
    >
      <LetterCard letter={letter} script={script} />
      <PracticeCard key={index} getSounds={getSounds} />
      <SectionTitle>{t('alphabet.examples')}</SectionTitle>
      <ListGroup>
        {examples.map((word) => (
          <WordListItem
            key={word.id}
            word={word}
            script={script}
            getSounds={() => getKazakhSounds(word.audio)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textHint" align="center">
        {t('options.lessonVoiceHint')}
      </AppText>
    </Screen>
  );
}
