import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ChineseWordRow } from '@/components/lessons/ChineseWordRow';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { Pager } from '@/components/lessons/Pager';
import { RepeatButton } from '@/components/lessons/RepeatButton';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { StatusView } from '@/components/StatusView';
import { findCharacter, loadCharacters } from '@/content/characters';
import { findCharacterIndex } from '@/content/characterSet';
import { getPinyinSounds } from '@/content/syllableAudio';
import { useI18n } from '@/i18n/useI18n';

import { AttributeList } from './AttributeList';
import { CharacterCard } from './CharacterCard';

export function CharacterScreen(): ReactNode {
  const { t } = useI18n();
  const { char } = useLocalSearchParams<{ char: string }>();
  const character = useMemo(() => findCharacter(char), [char]);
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

  const characters = loadCharacters();
  const footer = (
    <Pager
      catalogue="characters"
      index={findCharacterIndex(char)}
      count={characters.length}
      onChange={(index) => router.setParams({ char: characters[index].char })}
    >
      <RepeatButton getSounds={() => getPinyinSounds(character.pinyin)} />
    </Pager>
  );

  return (
    <Screen key={char} header={header} footer={footer}>
      <CharacterCard character={character} />
      <AttributeList character={character} />
      <SectionTitle>{t('characters.exampleWords')}</SectionTitle>
      <ListGroup>
        {character.words.map((word) => (
          <ChineseWordRow key={word.zh} word={word} />
        ))}
      </ListGroup>
    </Screen>
  );
}
