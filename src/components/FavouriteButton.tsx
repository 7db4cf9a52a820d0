import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import { IconButton } from './IconButton';
import type { TouchableProps } from './Touchable';

interface FavouriteButtonProps extends TouchableProps {
  isFavourite: boolean;
}

export function FavouriteButton({ isFavourite, ...props }: FavouriteButtonProps): ReactNode {
  const { t } = useI18n();
  return (
    <IconButton
      variant="plain"
      icon={isFavourite ? 'star' : 'star-outline'}
      iconColor={isFavourite ? 'favourite' : undefined}
      label={t(isFavourite ? 'common.removeFavourite' : 'common.addFavourite')}
      {...props}
    />
  );
}
