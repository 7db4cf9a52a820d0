import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

/** Draws a decorative picture from src/content/generated/illustrations. */
export function Illustration({ svg, size }: { svg: string; size: number }): ReactNode {
  return <SvgXml aria-hidden xml={svg} width={size} height={size} />;
}
