import libsamplerate from '@alexanderolsen/libsamplerate-js';
import { MAX_RECORDING_SECONDS } from '@tildes/domain/limits';
import {
  BufferSource,
  EncodedPacketSink,
  Input,
  Logging,
  LogLevel,
  MP3,
  MP4,
  OGG,
  WAVE,
  WEBM,
} from 'mediabunny';
import { ServiceError } from '../../serviceError';
import { SAMPLE_RATE } from '../speech/speechRecognizer';
import { decodeTrack, type AudioChunk } from './decodeTrack';

// Phone recorders stop slightly after the requested duration.
const MAX_DURATION_SECONDS = MAX_RECORDING_SECONDS + 1;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 96_000;
const MAX_CHANNEL_COUNT = 2;

// The demuxer's warnings quote bytes of the file.
Logging.level = LogLevel.Silent;

interface Signal {
  samples: Float32Array;
  sampleRate: number;
}

/** Decodes a file in memory to mono samples at `SAMPLE_RATE`. */
export async function decodeAudio(file: Uint8Array): Promise<Float32Array> {
  const input = new Input({ source: new BufferSource(file), formats: [MP4, WEBM, WAVE, OGG, MP3] });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track || (await track.getNumberOfChannels()) > MAX_CHANNEL_COUNT)
      throw createFormatError();
    // A recording that is stopped immediately has a header and no packets.
    if (!(await new EncodedPacketSink(track).getFirstPacket())) return new Float32Array(0);
    return await resampleSignal(await readMonoSignal(await decodeTrack(track, file)));
  } catch (error) {
    throw error instanceof ServiceError ? error : createFormatError();
  } finally {
    input.dispose();
  }
}

function createFormatError(): ServiceError {
  return new ServiceError(
    'invalid_audio',
    `Expected a complete M4A, WebM, WAV, MP3 or Ogg file, mono or stereo, at ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz.`,
  );
}

/** Counts decoded samples, because the duration in a header can be absent or false. */
async function readMonoSignal(chunks: AsyncIterable<AudioChunk>): Promise<Signal> {
  let signal: Signal | undefined;
  let sampleCount = 0;
  for await (const { channelData, sampleRate } of chunks) {
    if (!channelData[0]?.length) continue;
    signal ??= allocateSignal(sampleRate);
    if (sampleRate !== signal.sampleRate) throw createFormatError();
    if (sampleCount + channelData[0].length > signal.samples.length) {
      throw new ServiceError('audio_too_long', `The audio exceeds ${MAX_RECORDING_SECONDS} s.`);
    }
    mixChannels(channelData, signal.samples.subarray(sampleCount));
    sampleCount += channelData[0].length;
  }
  if (!signal) throw createFormatError();
  return { ...signal, samples: signal.samples.slice(0, sampleCount) };
}

function allocateSignal(sampleRate: number): Signal {
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) throw createFormatError();
  return { samples: new Float32Array(sampleRate * MAX_DURATION_SECONDS), sampleRate };
}

function mixChannels(channelData: Float32Array[], output: Float32Array): void {
  for (const channel of channelData) {
    for (let index = 0; index < channel.length; index++) {
      // A floating-point WAV file can hold NaN and values outside [-1, 1].
      output[index] += Math.max(-1, Math.min(1, channel[index] || 0)) / channelData.length;
    }
  }
}

async function resampleSignal({ samples, sampleRate }: Signal): Promise<Float32Array> {
  if (sampleRate === SAMPLE_RATE) return samples;
  const resampler = await libsamplerate.create(1, sampleRate, SAMPLE_RATE, {
    converterType: libsamplerate.ConverterType.SRC_SINC_MEDIUM_QUALITY,
  });
  try {
    return resampler.simple(samples);
  } finally {
    resampler.destroy();
  }
}
