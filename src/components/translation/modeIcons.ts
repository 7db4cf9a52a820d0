import type { HistoryEntry } from '@/storage/history';

import type { IconName } from '../Icon';

export const MODE_ICONS: Record<HistoryEntry['mode'], IconName> = {
  text: 'text-outline',
  voice: 'mic-outline',
  conversation: 'chatbubbles-outline',
  photo: 'camera-outline',
};
