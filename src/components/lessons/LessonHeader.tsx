import type { ReactNode } from 'react';

import { LearningOptionsButton } from '../options/LearningOptionsButton';
import { BackHeader } from '../ScreenHeader';

export function LessonHeader({ title }: { title: string }): ReactNode {
  return (
    <BackHeader title={title}>
      <LearningOptionsButton />
    </BackHeader>
  );
}
