import { LANGUAGES, type Language } from '@tildes/domain/languages';
import { useState, type ReactNode } from 'react';

import { LANGUAGE_ENDONYMS } from '@/i18n/languageNames';

import { Button, type ButtonProps } from './Button';
import { LanguageSheet } from './LanguageSheet';

interface LanguagePickerProps extends Omit<ButtonProps, 'label'> {
  title: string;
  language: Language;
  onSelect: (language: Language) => void;
  isRotated?: boolean;
}

export function LanguagePicker({
  title,
  language,
  onSelect,
  isRotated,
  ...buttonProps
}: LanguagePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        {...buttonProps}
        label={LANGUAGE_ENDONYMS[language]}
        aria-label={`${title}: ${LANGUAGE_ENDONYMS[language]}`}
        language={language}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LanguageSheet
          title={title}
          choices={LANGUAGES}
          selectedLanguage={language}
          onSelect={onSelect}
          isRotated={isRotated}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
