import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';

import { LANGUAGE_ENDONYMS } from '@/i18n/languageNames';
import { useI18n } from '@/i18n/useI18n';

import { ListGroup } from './ListGroup';
import { RadioRow } from './RadioRow';
import { Sheet, type SheetProps } from './Sheet';

interface LanguageSheetProps<Choice> extends SheetProps {
  title: string;
  choices: readonly Choice[];
  selectedLanguage: Language;
  onSelect: (language: Choice) => void;
}

export function LanguageSheet<Choice extends Language>({
  choices,
  selectedLanguage,
  onSelect,
  ...sheetProps
}: LanguageSheetProps<Choice>): ReactNode {
  const { t } = useI18n();
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {choices.map((language) => {
          const name = t(`languages.${language}`);
          return (
            <RadioRow
              key={language}
              label={LANGUAGE_ENDONYMS[language]}
              labelLanguage={language}
              description={name === LANGUAGE_ENDONYMS[language] ? undefined : name}
              isSelected={language === selectedLanguage}
              onPress={() => {
                sheetProps.onClose();
                onSelect(language);
              }}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
