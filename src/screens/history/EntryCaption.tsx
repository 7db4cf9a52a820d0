import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { MODE_ICONS } from '@/components/translation/modeIcons';
import { formatTime } from '@/i18n/formatDate';
import { LANGUAGE_ENDONYMS } from '@/i18n/languageNames';
import type { HistoryEntry } from '@/storage/history';
import { layoutStyles } from '@/theme/layoutStyles';

/** An entry's mode, languages and time. */
export function EntryCaption({ entry }: { entry: HistoryEntry }): ReactNode {
  const textProps = { variant: 'caption', color: 'textHint' } as const;
  return (
    <Row gap={5} style={layoutStyles.wrap}>
      <Icon name={MODE_ICONS[entry.mode]} size={15} color="textHint" />
      <AppText {...textProps} language={entry.sourceLang}>
        {LANGUAGE_ENDONYMS[entry.sourceLang]}
      </AppText>
      <Icon name="arrow-forward" size={13} color="textHint" />
      <AppText {...textProps} language={entry.targetLang}>
        {LANGUAGE_ENDONYMS[entry.targetLang]}
      </AppText>
      <AppText {...textProps} language="en">
        ·
      </AppText>
      <AppText {...textProps} language="en">
        {formatTime(new Date(entry.createdAt))}
      </AppText>
    </Row>
  );
}
