import type { PinyinItem } from '@tildes/domain/pinyin/lessons';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { usePlayback } from '@/components/audio/usePlayback';
import { LessonHeader } from '@/components/lessons/LessonHeader';
import { RepeatButton } from '@/components/lessons/RepeatButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { getPinyinSounds } from '@/content/syllableAudio';
import { useI18n } from '@/i18n/useI18n';
import type { Sound } from '@/services/audio/sounds';
import { getSettings } from '@/storage/settings';

import { ItemCard } from './ItemCard';
import { ItemGroup } from './ItemGroup';
import { listTableItems, PINYIN_TABLES } from './tables';
import { VoiceToggle } from './VoiceToggle';

function getItemSounds(item: PinyinItem): Sound[] {
  return getPinyinSounds(item[`audio${getSettings().pinyinVoice}`]);
}

export function TableScreen(): ReactNode {
  const { t } = useI18n();
  const params = useLocalSearchParams<{ table: string }>();
  const table = PINYIN_TABLES.find(({ id }) => id === params.table) ?? PINYIN_TABLES[0];
  const items = listTableItems(table);
  const [selectedId, setSelectedId] = useState('');
  const selectedItem = items.find(({ id }) => id === selectedId) ?? items[0];
  const { playSounds } = usePlayback();

  function selectItem(item: PinyinItem): void {
    setSelectedId(item.id);
    void playSounds(getItemSounds(item));
  }

  const footer = (
    <>
      <ItemCard item={selectedItem} />
      <Row>
        <VoiceToggle onChange={() => selectItem(selectedItem)} />
        <RepeatButton getSounds={() => getItemSounds(selectedItem)} />
      </Row>
    </>
  );

  return (
    <Screen header={<LessonHeader title={t(`pinyin.table-${table.id}`)} />} footer={footer}>
      {table.kinds.map((kind) => (
        <ItemGroup
          key={kind}
          items={items.filter((item) => item.kind === kind)}
          selectedItem={selectedItem}
          onSelect={selectItem}
        />
      ))}
    </Screen>
  );
}
