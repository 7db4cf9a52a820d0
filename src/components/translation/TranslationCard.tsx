import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { toggleFavourite, useHistoryEntry, type SavedTranslation } from '@/storage/history';
import { layoutStyles } from '@/theme/layoutStyles';

import { MissingVoiceHint } from '../audio/MissingVoiceHint';
import { SpeakButton } from '../audio/SpeakButton';
import { CopyButton } from '../CopyButton';
import { FavouriteButton } from '../FavouriteButton';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { BackTranslation } from './BackTranslation';
import { FullScreenResult } from './FullScreenResult';
import { TranslationBubbles } from './TranslationBubbles';
import { WordTiles } from './WordTiles';

interface TranslationCardProps {
  entry: SavedTranslation;
  backTranslation?: string;
  isSourceHidden?: boolean;
}

/** A finished translation with its actions. */
export function TranslationCard({
  entry,
  backTranslation,
  isSourceHidden,
}: TranslationCardProps): ReactNode {
  const { t } = useI18n();
  const historyEntry = useHistoryEntry(entry.id);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const speech = { text: entry.resultText, language: entry.targetLang };

  return (
    <TranslationBubbles entry={entry} isSourceHidden={isSourceHidden}>
      {backTranslation !== undefined && (
        <BackTranslation text={backTranslation} language={entry.sourceLang} />
      )}
      <WordTiles entry={entry} backTranslation={backTranslation} />
      <Row>
        <SpeakButton
          {...speech}
          variant="primary"
          sharedId={entry.id}
          disabled={entry.isUnverified}
        />
        <View style={layoutStyles.fill}>
          <MissingVoiceHint {...speech} />
        </View>
        <Row gap={0}>
          <IconButton
            variant="plain"
            icon="expand-outline"
            label={t('translate.showFullScreen')}
            onPress={() => setIsFullScreen(true)}
          />
          <CopyButton text={entry.resultText} />
          <FavouriteButton
            isFavourite={historyEntry?.favourite ?? false}
            disabled={!historyEntry}
            onPress={() => historyEntry && toggleFavourite(historyEntry)}
          />
        </Row>
      </Row>
      {isFullScreen && <FullScreenResult entry={entry} onClose={() => setIsFullScreen(false)} />}
    </TranslationBubbles>
  );
}
