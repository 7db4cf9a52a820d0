import { createHttpTranslationApi } from '@/api/httpTranslationApi';
import { expoPlayer } from '@/services/audio/player';
import { expoSpeechSynthesizer } from '@/services/audio/speechSynthesizer';
import type { FileStore } from '@/services/fileStore';
import { createExpoImagePicker } from '@/services/imagePicker';
import { expoNetwork } from '@/services/network';
import type { Adapters } from '@/services/ServicesProvider';

export function createExpoAdapters(
  serverUrl: string,
  files: FileStore,
): Omit<Adapters, 'recorder'> {
  return {
    api: createHttpTranslationApi(serverUrl, expoNetwork, files),
    network: expoNetwork,
    files,
    imagePicker: createExpoImagePicker(files),
    player: expoPlayer,
    synthesizer: expoSpeechSynthesizer,
  };
}
