import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ChineseWordRow } from '@/components/lessons/ChineseWordRow';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { RepeatButton } from '@/components/lessons/RepeatButton';
import { ListGroup } from '@/components/ListGroup';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { StatusView } from '@/components/StatusView';
import { findCharacter, getExampleWords, loadCharacters } from '@/content/characters';
import { findCharacterIndex } from '@/content/characterSet';
import { getPinyinSounds } from '@/content/syllableAudio';
import { useI18n } from '@/i18n/useI18n';

import { AttributeList } from './AttributeList';
import { CharacterCard } from './CharacterCard';

export function CharacterScreen(): ReactNode {
  const { t } = useI18n();
  const { char } = useLocalSearchParams<{ char: string }>();
  const character = findCharacter(char);
  const header = <LessonHeader title={t('characters.detailTitle')} />;

  if (!character) {
    return (
      <Screen header={header}>
        <StatusView icon="search" title={t('characters.missing')}>
          <Button
            label={t('characters.showAll')}
            onPress={() => router.replace('/learn/characters')}
          />
        </StatusView>
      </Screen>
    );
  }

  function stepCharacter(step: number): void {
    const characters = loadCharacters();
    const index = (findCharacterIndex(char) + step + characters.length) % characters.length;
    router.setParams({ char: characters[index].zh });
  }

  const footer = (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('characters.previous')}
        onPress={() => stepCharacter(-1)}
      />
      <RepeatButton getSounds={() => getPinyinSounds(character.pinyin)} />
      <IconButton
        icon="chevron-forward"
        label={t('characters.next')}
        onPress={() => stepCharacter(1)}
      />
    </Row>
  );

  return (
    <Screen key={char} header={header} footer={footer}>
      <CharacterCard character={character} />
      <AttributeList character={character} />
      <SectionTitle>{t('characters.exampleWords')}</SectionTitle>
      <ListGroup>
        {getExampleWords(character).map((word) => (
          <ChineseWordRow key={word.zh} word={word} />
        ))}
      </ListGroup>
    </Screen>
  );
}
