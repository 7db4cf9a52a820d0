import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { reloadStudyDay, useStudyDay, type StudyDay } from '@/components/lessons/useStudyDay';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LoadStatusView } from '@/components/LoadStatusView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { formatMonthName } from '@/i18n/formatDate';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { CheckInWeek, WeekdayNames } from './CheckInWeek';

function MonthCard({ day }: { day: StudyDay }): ReactNode {
  const { t } = useI18n();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(startOfMonth(parseISO(day.today)), monthOffset);
  const mondays = eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { weekStartsOn: 1 });
  return (
    <Card style={styles.month}>
      <Row>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('learn.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText role="heading" variant="cardTitle" align="center" style={layoutStyles.fill}>
          {t('learn.monthYear', { month: formatMonthName(month, t), year: month.getFullYear() })}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('learn.nextMonth')}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <WeekdayNames />
      {mondays.map((monday) => (
        <CheckInWeek key={monday.getTime()} monday={monday} day={day} month={month} />
      ))}
      <AppText variant="caption" color="textHint" align="center">
        {t('learn.checkInRule', { count: day.dailyGoal })}
      </AppText>
    </Card>
  );
}

function StudyTotals({ day }: { day: StudyDay }): ReactNode {
  const { t } = useI18n();
  const studiedWords = [...day.progressByWordId.values()].filter(({ status }) => status !== 'new');
  const knownWords = studiedWords.filter(({ status }) => status === 'known');
  return (
    <ListGroup>
      <ListRow
        icon="flame-outline"
        label={t('learn.streak')}
        value={t('learn.dayCount', { count: day.streak })}
      />
      <ListRow
        icon="calendar-outline"
        label={t('learn.checkInTotal')}
        value={t('learn.dayCount', { count: day.checkIns.size })}
      />
      <ListRow
        icon="book-outline"
        label={t('learn.wordsStudied')}
        value={String(studiedWords.length)}
      />
      <ListRow
        icon="ribbon-outline"
        label={t('learn.wordsKnown')}
        value={String(knownWords.length)}
      />
    </ListGroup>
  );
}

export function CalendarScreen(): ReactNode {
  const { t } = useI18n();
  const day = useStudyDay();
  return (
    <Screen header={<BackHeader title={t('learn.calendar')} />}>
      {day.status === 'ready' ? (
        <>
          <MonthCard day={day} />
          <StudyTotals day={day} />
        </>
      ) : (
        <LoadStatusView status={day.status} onRetry={reloadStudyDay} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ month: { gap: SPACING.sm, paddingTop: SPACING.sm } });
