import { joinsNextLetter, LETTER_FORMS, type LetterForm } from '@tildes/domain/study/letterForms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DirectionView } from '@/components/DirectionView';
import { Tile } from '@/components/Tile';
import type { Letter } from '@/content/letters';
import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

interface FormSelectorProps {
  letter: Letter;
  selectedForm: LetterForm;
  onSelect: (form: LetterForm) => void;
}

/** The four forms of a letter, from right to left as they stand in a word. */
export function FormSelector({ letter, selectedForm, onSelect }: FormSelectorProps): ReactNode {
  const { t } = useI18n();
  return (
    <View style={styles.selector}>
      <DirectionView role="radiogroup" direction="rtl" style={styles.forms}>
        {LETTER_FORMS.map((form) => {
          const isSelected = form === selectedForm;
          return (
            <Tile
              key={form}
              role="radio"
              aria-label={t(`alphabet.${form}`)}
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => onSelect(form)}
              style={styles.form}
            >
              <AppText
                language="kk-Arab"
                variant="result"
                fixedSize={27}
                color={isSelected ? 'error' : 'text'}
                align="center"
              >
                {letter.forms[form]}
              </AppText>
              <AppText variant="caption" fixedSize={12} color="textSecondary" align="center">
                {t(`alphabet.${form}`)}
              </AppText>
            </Tile>
          );
        })}
      </DirectionView>
      {!joinsNextLetter(letter.glyph) && (
        <AppText variant="caption" fixedSize={13} color="textSecondary" align="center">
          {t('alphabet.nonJoining')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: 6 },
  forms: { flexDirection: 'row', gap: SPACING.sm },
  form: { flex: 1, paddingHorizontal: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
