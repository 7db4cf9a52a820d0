import type { LanguagePair } from '@tildes/domain/languagePair';
import { createSearchKey } from '@tildes/domain/searchKey';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPhraseText, loadPhrasebook, type Phrase, type SituationId } from '@/content/phrasebook';
import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { ChipBar } from './ChipBar';
import { ListGroup } from './ListGroup';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { StatusView } from './StatusView';
import { Touchable } from './Touchable';

const MAX_SEARCH_RESULTS = 30;

interface PhrasebookSheetProps extends SheetProps {
  languages: LanguagePair;
  onSelect: (phrase: Phrase) => void;
}

function indexPhrases(): { phrase: Phrase; situationId: SituationId; searchKey: string }[] {
  return loadPhrasebook().flatMap(({ id, sentences }) =>
    sentences.map((phrase) => ({
      phrase,
      situationId: id,
      searchKey: createSearchKey(
        [phrase.kkCyrl, phrase.kkArab, phrase.zh, phrase.pinyin, phrase.en, phrase.ru].join('|'),
      ),
    })),
  );
}

/** Ready-made sentences by situation. They are bundled, so they work offline. */
export function PhrasebookSheet({
  languages: { source, target },
  onSelect,
  ...sheetProps
}: PhrasebookSheetProps): ReactNode {
  const { t } = useI18n();
  // In this app the Chinese speaker is most often the doctor.
  const [situationId, setSituationId] = useState<SituationId>(
    source === 'zh' ? 'doctor' : 'symptoms',
  );
  const [query, setQuery] = useState('');
  const index = useMemo(() => indexPhrases(), []);

  const queryKey = createSearchKey(query);
  const matches = queryKey
    ? index.filter((item) => item.searchKey.includes(queryKey)).slice(0, MAX_SEARCH_RESULTS)
    : index.filter((item) => item.situationId === situationId);

  const header = (
    <>
      {/* The keyboard cannot be turned to face someone across the desk. */}
      {!sheetProps.isRotated && <SearchField query={query} onChange={setQuery} />}
      {!queryKey && (
        <ChipBar>
          {loadPhrasebook().map(({ id }) => (
            <Chip
              key={id}
              label={t(`phrasebook.${id}`)}
              isSelected={id === situationId}
              onPress={() => setSituationId(id)}
            />
          ))}
        </ChipBar>
      )}
    </>
  );

  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      title={t('phrasebook.title')}
      header={header}
      contentKey={queryKey || situationId}
    >
      {matches.length === 0 ? (
        <StatusView icon="search" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
      ) : (
        <ListGroup>
          {matches.map(({ phrase }) => (
            <Touchable
              key={phrase.id}
              style={styles.phrase}
              onPress={() => {
                sheetProps.onClose();
                onSelect(phrase);
              }}
            >
              <AppText language={source} variant="bodyLarge" weight="500">
                {getPhraseText(phrase, source)}
              </AppText>
              <AppText language={target} color="textSecondary">
                {getPhraseText(phrase, target)}
              </AppText>
            </Touchable>
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  phrase: { paddingVertical: SPACING.md },
});
