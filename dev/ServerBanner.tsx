import axios from 'axios';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { components } from '@/api/generated/schema';
import { PALETTE, SPACING } from '@/theme/tokens';

const POLL_INTERVAL_MS = 5000;

async function describeServerProblem(serverUrl: string): Promise<string | null> {
  const { data } = await axios.get<components['schemas']['HealthResponse']>(`${serverUrl}/health`, {
    validateStatus: null,
  });
  const engines = Object.entries(data.engines);
  const standInNames = engines
    .filter(([, { model }]) => model === 'stand-in')
    .map(([name]) => name);
  if (standInNames.length > 0) {
    return `Model files are missing, so the server uses a stand-in for ${standInNames.join(' and ')}. Its terminal names the files.`;
  }
  return engines.some(([, { state }]) => state === 'loading')
    ? 'The server is loading its models.'
    : null;
}

/** Tells the developer when results do not come from the real engines. It polls until they do. */
export function ServerBanner({ serverUrl }: { serverUrl: string }): ReactNode {
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function pollServer(): Promise<void> {
      const description = await describeServerProblem(serverUrl).catch(
        () => `The server at ${serverUrl} does not answer.`,
      );
      setProblem(description);
      if (description !== null) timer = setTimeout(pollServer, POLL_INTERVAL_MS);
    }
    void pollServer();
    return () => clearTimeout(timer);
  }, [serverUrl]);

  return problem === null ? null : <Text style={styles.banner}>{problem}</Text>;
}

const styles = StyleSheet.create({
  banner: {
    padding: SPACING.sm,
    paddingBottom: SPACING.lg,
    fontSize: 12,
    textAlign: 'center',
    color: PALETTE.warning,
    backgroundColor: PALETTE.warningTint,
  },
});
