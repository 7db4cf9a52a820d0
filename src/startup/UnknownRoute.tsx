import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** A link that the app does not know opens the first tab. */
export function UnknownRoute(): ReactNode {
  return <Redirect href="/" />;
}
