import type illustrations from './generated/illustrations/learn.json';

export type LearnIllustrationName = keyof typeof illustrations;

export function getLearnIllustration(name: LearnIllustrationName): string {
  return require('./generated/illustrations/learn.json')[name];
}
