import { WORD_CATEGORIES } from '@tildes/domain/study/word';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';

import type { WordFilter } from './wordFilter';

interface WordFilterBarProps {
  filter: WordFilter;
  onChange: (filter: WordFilter) => void;
}

export function WordFilterBar({ filter, onChange }: WordFilterBarProps): ReactNode {
  const { t } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { category: selectedCategory, isFavouritesOnly } = filter;

  function selectCategory(category: WordFilter['category']): void {
    setIsSheetOpen(false);
    onChange({ ...filter, category });
  }

  return (
    <Row style={layoutStyles.wrap}>
      <Chip
        variant={selectedCategory ? 'primary' : 'secondary'}
        trailingIcon="chevron-down"
        label={t(selectedCategory ? `wordCategories.${selectedCategory}` : 'words.category')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      <Chip
        role="switch"
        icon={isFavouritesOnly ? 'star' : 'star-outline'}
        label={t('common.favourites')}
        isSelected={isFavouritesOnly}
        onPress={() => onChange({ ...filter, isFavouritesOnly: !isFavouritesOnly })}
        style={styles.chip}
      />
      {isSheetOpen && (
        <Sheet title={t('words.category')} onClose={() => setIsSheetOpen(false)}>
          <Row role="radiogroup" style={layoutStyles.wrap}>
            {[undefined, ...WORD_CATEGORIES].map((category) => (
              <Chip
                key={category ?? 'all'}
                label={t(category ? `wordCategories.${category}` : 'common.all')}
                isSelected={category === selectedCategory}
                onPress={() => selectCategory(category)}
                style={styles.chip}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
