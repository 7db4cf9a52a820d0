import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { RepeatButton } from '@/components/lessons/RepeatButton';
import { useLessonSounds } from '@/components/lessons/useLessonSounds';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { isListedCharacter } from '@/content/characterSet';
import { findWord } from '@/content/words';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';

import { WordCard } from './WordCard';

export function WordScreen(): ReactNode {
  const { t } = useI18n();
  const word = findWord(useLocalSearchParams<{ id: string }>().id);
  const { getBilingualSounds } = useLessonSounds();
  if (!word) return <Redirect href="/learn/words" />;

  const characters = [...new Set(word.zh)].filter(isListedCharacter);
  return (
    <Screen
      header={<LessonHeader title={t('words.word')} />}
      footer={
        <Row>
          <RepeatButton getSounds={() => getBilingualSounds(word)} />
        </Row>
      }
    >
      <WordCard word={word} isRevealed />
      {characters.length > 0 && (
        <Row style={layoutStyles.wrap}>
          <AppText variant="caption" weight="700" color="textHint">
            {t('characters.title')}
          </AppText>
          {characters.map((char) => (
            <Chip
              key={char}
              label={char}
              language="zh"
              onPress={() =>
                router.navigate({ pathname: '/learn/characters/[char]', params: { char } })
              }
            />
          ))}
        </Row>
      )}
    </Screen>
  );
}
