import type { TextbookScene } from '@tildes/domain/pinyin/lessons';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Tile } from '@/components/Tile';
import { loadTextbook } from '@/content/pinyinLessons';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Scene } from './Scene';

const COVER_SCENE: TextbookScene = {
  setting: 'meadow',
  pictures: ['horse', 'kite', 'house-with-garden', 'rabbit'],
};

export function TextbookCover(): ReactNode {
  const { t } = useI18n();
  return (
    <Tile
      aria-label={t('pinyin.textbook')}
      onPress={() => router.navigate('/learn/pinyin/textbook')}
      style={styles.cover}
    >
      <Scene scene={COVER_SCENE} height={132} />
      <Row style={styles.caption}>
        <View style={layoutStyles.fill}>
          <AppText variant="cardTitle">{t('pinyin.textbook')}</AppText>
          <AppText variant="caption" color="textHint">
            {t('pinyin.textbookCaption', { count: loadTextbook().length })}
          </AppText>
        </View>
        <Icon name="arrow-forward-circle" size={36} color="primary" />
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({
  cover: { padding: 0, overflow: 'hidden', borderRadius: RADIUS.card },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
