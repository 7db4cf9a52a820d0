import type { SpokenLanguage } from '@tildes/domain/languages';

export interface Direction {
  source: SpokenLanguage;
  target: SpokenLanguage;
}
