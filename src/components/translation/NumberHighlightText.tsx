import type { Language } from '@tildes/domain/languages';
import { splitAtNumbers } from '@tildes/domain/splitAtNumbers';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { isolateLeftToRight } from '@/i18n/isolateLeftToRight';
import { createStyleHook } from '@/theme/createStyleHook';

import { AppText, type AppTextProps } from '../AppText';

interface NumberHighlightTextProps extends AppTextProps {
  text: string;
  language: Language;
}

/** Text whose numbers stand out, since they are what speech recognition most often gets wrong. */
export function NumberHighlightText({ text, ...textProps }: NumberHighlightTextProps): ReactNode {
  const styles = useStyles();
  const displayedText = textProps.language === 'kk-Arab' ? isolateLeftToRight(text) : text;
  // An underline would make 一 read as 二, and 二 as 三.
  const numberStyle = [styles.number, textProps.language !== 'zh' && styles.underlined];
  return (
    <AppText {...textProps}>
      {splitAtNumbers(displayedText, textProps.language).map((span, index) =>
        span.isNumber ? (
          <Text key={index} style={numberStyle}>
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createStyleHook((colors) => ({
  number: { color: colors.warning, backgroundColor: colors.warningTint },
  underlined: { textDecorationLine: 'underline' },
}));
