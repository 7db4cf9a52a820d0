import type { KazakhLanguage, Language } from '@tildes/domain/languages';
import { HAMZA } from '@tildes/domain/script/skeleton';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { usePlayback } from '@/components/audio/usePlayback';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { getOtherScript } from '@/components/lessons/KazakhText';
import { useLessonSounds } from '@/components/lessons/useLessonSounds';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { loadLetters, type Letter } from '@/content/letters';
import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

interface LetterFactProps {
  label: string;
  value: string;
  language?: Language;
}

function LetterFact({ label, value, language = 'en' }: LetterFactProps): ReactNode {
  return (
    <Row>
      <AppText variant="caption" color="textSecondary" style={layoutStyles.fill}>
        {label}
      </AppText>
      <AppText language={language} variant="heading">
        {value}
      </AppText>
    </Row>
  );
}

export function LetterCard({
  letter,
  script,
}: {
  letter: Letter;
  script: KazakhLanguage;
}): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { playSounds } = usePlayback();
  const { getKazakhSounds } = useLessonSounds();
  const otherScript = getOtherScript(script);
  const otherGlyph = loadLetters(otherScript).find(({ id }) => id === letter.id)?.glyph;

  return (
    <Card>
      <Row gap={SPACING.lg}>
        <Touchable
          aria-label={t('learn.playWord', { word: letter.glyph })}
          onPress={() => playSounds(getKazakhSounds(letter.audio))}
          style={styles.glyph}
        >
          <AppText language={script} variant="display" fixedSize={54} color="accent" align="center">
            {letter.glyph}
          </AppText>
          <View style={styles.speaker}>
            <Icon name="volume-high" size={18} color="accent" />
          </View>
        </Touchable>
        <View style={styles.facts}>
          {letter.ipa !== '' && (
            <>
              <LetterFact label={t('alphabet.sound')} value={`[${letter.ipa}]`} />
              <LetterFact label={t('alphabet.pinyinHint')} value={letter.pinyinHint} />
            </>
          )}
          {otherGlyph && (
            <LetterFact
              label={t(`options.script-${otherScript}`)}
              value={otherGlyph}
              language={otherScript}
            />
          )}
        </View>
      </Row>
      {letter.ipa === '' && <AppText color="textSecondary">{t('alphabet.silentLetter')}</AppText>}
      {letter.glyph.startsWith(HAMZA) && (
        <AppText variant="caption" color="textSecondary">
          {t('alphabet.hamzaRule')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  glyph: {
    width: 132,
    height: 132,
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentTint,
  },
  speaker: { position: 'absolute', bottom: SPACING.sm, end: SPACING.sm },
  facts: { flex: 1, gap: SPACING.sm },
}));
