import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DirectionView } from '@/components/DirectionView';
import { reloadStudyDay, type StudyDay } from '@/components/lessons/useStudyDay';
import { LoadStatusView } from '@/components/LoadStatusView';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useI18n } from '@/i18n/useI18n';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { CheckInWeek, WeekdayNames } from './CheckInWeek';

export function TodayCard({ day }: { day: StudyDay }): ReactNode {
  const { t } = useI18n();
  const { status, today, checkIns, studiedCount, dailyGoal } = day;
  if (status !== 'ready') {
    return (
      <Card style={styles.card}>
        <LoadStatusView status={status} onRetry={reloadStudyDay} />
      </Card>
    );
  }

  const isCheckedIn = checkIns.has(today);
  return (
    <Card style={styles.card}>
      <Row style={styles.spread}>
        <AppText role="heading" variant="caption" weight="700" color="textHint">
          {t('learn.dailyStudy')}
        </AppText>
        {isCheckedIn && <Badge color="success" icon="checkmark" label={t('learn.goalMet')} />}
      </Row>
      <Row style={styles.spread}>
        <DirectionView accessible direction="ltr" style={styles.count}>
          <AppText language="en" variant="pageTitle" fixedSize={38}>
            {String(studiedCount)}
          </AppText>
          <AppText
            language="en"
            variant="label"
            fixedSize={16}
            color="textSecondary"
          >{`/ ${dailyGoal}`}</AppText>
        </DirectionView>
        <Touchable
          aria-label={t('learn.calendar')}
          onPress={() => router.navigate('/learn/calendar')}
          style={styles.week}
        >
          <WeekdayNames />
          <CheckInWeek monday={startOfISOWeek(parseISO(today))} day={day} />
        </Touchable>
      </Row>
      <ProgressBar label={t('learn.dailyStudy')} value={studiedCount} max={dailyGoal} />
      <Button
        variant={isCheckedIn ? 'secondary' : 'primary'}
        label={t(studiedCount === 0 ? 'learn.start' : 'learn.continue')}
        onPress={() => router.navigate('/learn/study')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 186, gap: 10 },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  week: { width: 189, minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs },
});
