import { addDays } from 'date-fns/addDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { StudyDay } from '@/components/lessons/useStudyDay';
import { Row } from '@/components/Row';
import { formatDay } from '@/i18n/formatDate';
import { useI18n } from '@/i18n/useI18n';
import { getLocalDate } from '@/storage/study';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS } from '@/theme/tokens';

export function WeekdayNames(): ReactNode {
  const names = useI18n().t('learn.weekdayNames').split('|');
  return (
    <Row aria-hidden gap={0}>
      {names.map((name, index) => (
        <AppText
          key={index}
          variant="caption"
          fixedSize={11}
          weight="700"
          color="textHint"
          align="center"
          style={layoutStyles.fill}
        >
          {name}
        </AppText>
      ))}
    </Row>
  );
}

interface DayMarkProps {
  date: Date;
  day: StudyDay;
  isNumbered: boolean;
}

function DayMark({ date, day, isNumbered }: DayMarkProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const isCheckedIn = day.checkIns.has(getLocalDate(date));
  const isToday = getLocalDate(date) === day.today;
  const dayName = formatDay(date, t);
  return (
    <View
      accessible
      aria-label={isCheckedIn ? t('learn.checkedInOn', { day: dayName }) : dayName}
      style={[
        styles.mark,
        isNumbered ? styles.numbered : styles.small,
        isCheckedIn && styles.checkedIn,
        isToday && styles.today,
      ]}
    >
      {isNumbered ? (
        <AppText
          language="en"
          variant="label"
          fixedSize={15}
          color={isCheckedIn ? 'onPrimary' : 'textSecondary'}
        >
          {String(date.getDate())}
        </AppText>
      ) : (
        isCheckedIn && <Icon name="checkmark" size={14} color="onPrimary" />
      )}
    </View>
  );
}

interface CheckInWeekProps {
  monday: Date;
  day: StudyDay;
  /** Numbers the days and leaves out those of other months. Without it the week is decorative. */
  month?: Date;
}

export function CheckInWeek({ monday, day, month }: CheckInWeekProps): ReactNode {
  const styles = useStyles();
  const dates = Array.from({ length: 7 }, (_, index) => addDays(monday, index));
  return (
    <Row aria-hidden={!month} gap={0}>
      {dates.map((date) => (
        <View key={date.getDay()} style={styles.cell}>
          {(!month || isSameMonth(date, month)) && (
            <DayMark date={date} day={day} isNumbered={month !== undefined} />
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: { flex: 1, alignItems: 'center' },
  mark: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
  small: { width: 23, height: 23, backgroundColor: colors.track },
  numbered: { width: 36, height: 36 },
  checkedIn: { backgroundColor: colors.primary },
  today: { borderWidth: 2, borderColor: colors.accent },
}));
