import type { ReactNode } from 'react';

import { AppText } from '../AppText';

export function ProgressCount({ value, max }: { value: number; max: number }): ReactNode {
  return (
    <AppText language="en" variant="button" fixedSize={14} color="textSecondary">
      {`${value} / ${max}`}
    </AppText>
  );
}
