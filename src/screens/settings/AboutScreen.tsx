import Constants from 'expo-constants';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/AppMark';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LanguageScope } from '@/components/LanguageScope';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { SectionTitle } from '@/components/SectionTitle';
import { useI18n } from '@/i18n/useI18n';
import { SPACING } from '@/theme/tokens';

import { CREDIT_GROUPS } from './credits';

export function AboutScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen header={<BackHeader title={t('about.title')} />}>
      <View style={styles.brand}>
        <AppMark size={72} />
        <AppText variant="heading">{t('shell.appName')}</AppText>
        <AppText variant="caption" color="textHint">
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </View>

      <SectionTitle>{t('settings.privacy')}</SectionTitle>
      <Card>
        <AppText>{t('about.privacyDevice')}</AppText>
        <AppText>{t('about.privacyServer')}</AppText>
      </Card>

      {CREDIT_GROUPS.map(({ id, credits }) => (
        <Fragment key={id}>
          <SectionTitle>{t(`about.${id}`)}</SectionTitle>
          <LanguageScope language="en">
            <ListGroup>
              {credits.map(({ name, author, licence }) => (
                <ListRow key={name} label={name} description={`${author} · ${licence}`} />
              ))}
            </ListGroup>
          </LanguageScope>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
});
