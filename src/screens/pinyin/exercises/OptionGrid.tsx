import type { Question } from '@tildes/domain/pinyin/exercises';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tile } from '@/components/Tile';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { TileGrid } from '../TileGrid';

interface OptionGridProps {
  question: Question;
  /** Null until the question is answered. */
  choice: string | null;
  onChoose: (option: string) => void;
}

export function OptionGrid({ question, choice, onChoose }: OptionGridProps): ReactNode {
  const colors = useColors();

  function getStatus(option: string): 'success' | 'error' | null {
    if (choice === null) return null;
    if (option === question.answer) return 'success';
    return option === choice ? 'error' : null;
  }

  return (
    <TileGrid columnCount={2}>
      {question.options.map((option) => {
        const status = getStatus(option);
        const statusStyle = status && {
          borderColor: colors[status],
          backgroundColor: colors[`${status}Tint`],
        };
        return (
          <Tile
            key={option}
            role="radio"
            aria-label={option}
            aria-checked={option === choice}
            onPress={() => onChoose(option)}
            style={[styles.option, statusStyle]}
          >
            <AppText
              language={question.blank ? 'en' : 'zh'}
              variant="result"
              fixedSize={28}
              color={status ?? 'text'}
            >
              {option}
            </AppText>
            {status && (
              <Icon
                name={status === 'success' ? 'checkmark-circle' : 'close-circle'}
                color={status}
              />
            )}
          </Tile>
        );
      })}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
