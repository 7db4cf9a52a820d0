import { tmpdir } from 'node:os';
import path from 'node:path';

export const APP_PORT = 8190;
export const SERVER_PORT = 3190;

/** Chromium plays this WAV file from its start each time the app opens the microphone. */
export const MICROPHONE_FILE = path.join(tmpdir(), `tildes-microphone-${process.pid}.wav`);
