import { searchCharacters } from '@tildes/domain/pinyin/characterSearch';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { CharacterGrid } from '@/components/lessons/CharacterGrid';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import { StatusView } from '@/components/StatusView';
import { loadCharacters, loadCharacterSearchKeys } from '@/content/characters';
import { formatCount } from '@/i18n/formatCount';
import { useI18n } from '@/i18n/useI18n';

export function CharacterListScreen(): ReactNode {
  const { t, language } = useI18n();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchCharacters(loadCharacters(), loadCharacterSearchKeys(), deferredQuery),
    [deferredQuery],
  );
  const count = matches.length;

  return (
    <Screen layout="fixed" header={<LessonHeader title={t('characters.title')} />}>
      <SearchField query={query} onChange={setQuery} placeholder={t('characters.searchHint')} />
      {count === 0 ? (
        <StatusView icon="search" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
      ) : (
        <>
          <SectionTitle>
            {t('characters.count', { count, total: formatCount(count, language) })}
          </SectionTitle>
          <CharacterGrid key={deferredQuery} characters={matches} />
        </>
      )}
    </Screen>
  );
}
