import type { ReactNode } from 'react';

import { SpeakButton } from '@/components/audio/SpeakButton';
import type { DoneTurn } from '@/services/turns/turn';

import { useHalfAppearance } from './halfAppearance';

export function ReplayButton({ turn }: { turn: DoneTurn }): ReactNode {
  return (
    <SpeakButton
      variant="plain"
      iconColor={useHalfAppearance().secondaryText}
      sharedId={turn.id}
      text={turn.translation.text}
      language={turn.target}
      disabled={turn.translation.isUnverified}
    />
  );
}
