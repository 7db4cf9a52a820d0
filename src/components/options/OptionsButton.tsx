import { useState, type ReactNode } from 'react';

import type { ControlVariant } from '../controlColors';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';

interface OptionsButtonProps {
  title: string;
  variant?: ControlVariant;
  /** Stays visible while the options scroll. */
  preview?: ReactNode;
  children: ReactNode;
}

/** Opens a sheet with a screen's options. */
export function OptionsButton({
  title,
  variant,
  preview,
  children,
}: OptionsButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="options-outline"
        label={title}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} header={preview} onClose={() => setIsOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}
