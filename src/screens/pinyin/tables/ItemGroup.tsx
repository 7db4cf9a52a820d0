import type { PinyinItem } from '@tildes/domain/pinyin/lessons';
import type { ReactNode } from 'react';

import { KazakhMeaning } from '@/components/lessons/KazakhMeaning';
import { SectionTitle } from '@/components/SectionTitle';
import { useI18n } from '@/i18n/useI18n';

import { PinyinTile } from '../PinyinTile';
import { TileGrid } from '../TileGrid';
import { ToneCard } from './ToneCard';

interface ItemGroupProps {
  /** Items of one kind. */
  items: PinyinItem[];
  selectedItem: PinyinItem;
  onSelect: (item: PinyinItem) => void;
}

export function ItemGroup({ items, selectedItem, onSelect }: ItemGroupProps): ReactNode {
  const { t } = useI18n();
  const { kind } = items[0];
  const tiles = items.map((item) => {
    const props = {
      text: item.text,
      isSelected: item === selectedItem,
      onPress: () => onSelect(item),
    };
    if (kind === 'tone') return <ToneCard key={item.id} {...props} />;
    return (
      <PinyinTile key={item.id} {...props}>
        <KazakhMeaning text={item.approximation} variant="caption" color="textHint" />
      </PinyinTile>
    );
  });

  return (
    <>
      <SectionTitle>{t(`pinyin.kind-${kind}`)}</SectionTitle>
      {kind === 'tone' ? (
        tiles
      ) : (
        <TileGrid columnCount={items.length % 3 === 0 ? 3 : 4}>{tiles}</TileGrid>
      )}
    </>
  );
}
