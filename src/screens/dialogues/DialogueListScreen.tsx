import type { ReactNode } from 'react';

import { LessonHeader } from '@/components/lessons/LessonHeader';
import { LessonTile } from '@/components/lessons/LessonTile';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { loadDialogues, type SceneId } from '@/content/dialogues';
import type { LearnIllustrationName } from '@/content/learnIllustrations';
import { useI18n } from '@/i18n/useI18n';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING, type ColorName } from '@/theme/tokens';

const SCENE_ILLUSTRATIONS: Record<SceneId, LearnIllustrationName> = {
  greeting: 'waving-hand',
  family: 'house-with-garden',
  shopping: 'shopping-bags',
  restaurant: 'steaming-bowl',
  hospital: 'hospital',
  pharmacy: 'pill',
  transport: 'bus',
  directions: 'compass',
  hotel: 'bellhop-bell',
  bank: 'bank',
  business: 'handshake',
  school: 'school',
  phone: 'telephone-receiver',
  visiting: 'teapot',
};

const TINTS: ColorName[] = ['accentTint', 'warningTint', 'plumTint', 'successTint', 'lowTint'];

export function DialogueListScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen header={<LessonHeader title={t('dialogues.title')} />}>
      <Row gap={SPACING.md} style={layoutStyles.wrap}>
        {loadDialogues().map(({ id, scene, lines }, index) => (
          <LessonTile
            key={id}
            href={{ pathname: '/learn/dialogues/[scene]', params: { scene } }}
            title={t(`dialogues.${scene}`)}
            caption={t('dialogues.lineCount', { count: lines.length })}
            tint={TINTS[index % TINTS.length]}
            symbol={SCENE_ILLUSTRATIONS[scene]}
          />
        ))}
      </Row>
    </Screen>
  );
}
