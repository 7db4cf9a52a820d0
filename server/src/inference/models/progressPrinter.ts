import type { ProgressListener } from './downloadMissingFiles';

const BAR_WIDTH = 20;

/** Redraws a progress bar on a terminal. Any other stream gets a line for each quarter. */
export function createProgressPrinter(stream: {
  isTTY?: boolean;
  write: (text: string) => unknown;
}): ProgressListener {
  const percentStep = stream.isTTY ? 1 : 25;
  let previousLine = '';
  return ({ name, byteCount }, receivedByteCount) => {
    const percent = Math.floor((100 * receivedByteCount) / byteCount / percentStep) * percentStep;
    const bar = '#'.repeat((percent * BAR_WIDTH) / 100).padEnd(BAR_WIDTH, '-');
    const line = `Downloading ${name} [${bar}] ${percent}% of ${(byteCount / 1e6).toFixed(1)} MB`;
    if (line === previousLine) return;
    previousLine = line;
    const eraseLine = stream.isTTY ? '\r\x1b[K' : '';
    stream.write(eraseLine + line + (stream.isTTY && percent < 100 ? '' : '\n'));
  };
}
