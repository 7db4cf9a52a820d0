import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

const TOPICS = [
  { id: 'trust', icon: 'shield-outline' },
  { id: 'voice', icon: 'volume-mute-outline' },
  { id: 'recognition', icon: 'ear-outline' },
  { id: 'permissions', icon: 'mic-off-outline' },
  { id: 'offline', icon: 'cloud-offline-outline' },
  { id: 'photo', icon: 'camera-outline' },
] as const;

export function HelpScreen(): ReactNode {
  const { t } = useI18n();
  const [openTopicId, setOpenTopicId] = useState<string | null>(TOPICS[0].id);

  return (
    <Screen
      header={<BackHeader title={t('help.title')} />}
      footer={
        <Button
          icon="chatbox"
          label={t('help.writeToUs')}
          onPress={() => router.navigate('/feedback')}
        />
      }
    >
      <ListGroup>
        {TOPICS.map(({ id, icon }) => {
          const isOpen = id === openTopicId;
          return (
            <View key={id}>
              <ListRow
                icon={icon}
                label={t(`help.question-${id}`)}
                aria-expanded={isOpen}
                onPress={() => setOpenTopicId(isOpen ? null : id)}
                trailing={
                  <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textHint" />
                }
              />
              {isOpen && (
                <AppText color="textSecondary" style={styles.answer}>
                  {t(`help.answer-${id}`)}
                </AppText>
              )}
            </View>
          );
        })}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: SPACING.lg },
});
