import { useSettings } from '@/storage/settings';

interface SceneColors {
  sky: string;
  halo: string;
  ground: string;
  letter: string;
}

/** The colours of a kids alphabet card. Eye-comfort mode mutes them. */
export function useSceneColors(hue: number): SceneColors {
  const saturation = useSettings((settings) => (settings.eyeCare ? 38 : 78));
  return {
    sky: `hsl(${hue}, ${saturation}%, 92%)`,
    halo: `hsl(${hue}, ${saturation}%, 96%)`,
    ground: `hsl(${hue}, ${saturation - 10}%, 85%)`,
    letter: `hsl(${hue}, ${saturation}%, 27%)`,
  };
}
