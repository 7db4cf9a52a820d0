import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';

interface ChipProps extends ButtonProps {
  /** Makes the chip one choice of a group. */
  isSelected?: boolean;
}

export function Chip({ isSelected, ...buttonProps }: ChipProps): ReactNode {
  return (
    <Button
      isCompact
      variant={isSelected ? 'primary' : 'secondary'}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...buttonProps}
    />
  );
}
