import { decoder as createAacDecoder } from '@audio/decode-aac';
import { decoder as createMp3Decoder } from '@audio/decode-mp3';
import { createOpusDecoder } from '@audio/decode-opus/core';
import { decoder as createVorbisDecoder } from '@audio/decode-vorbis';
import { decoder as createWavDecoder } from '@audio/decode-wav';
import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';
import { SAMPLE_RATE } from '../speech/speechRecognizer';

// Silence compresses to about 100 bytes a second, so a chunk can decode to a long signal.
const FILE_CHUNK_BYTES = 2048;

export interface AudioChunk {
  channelData: Float32Array[];
  sampleRate: number;
}

interface StreamingDecoder {
  decode(bytes: Uint8Array): AudioChunk;
  flush?(): AudioChunk;
  free(): void;
}

/** Decodes lazily, so that the caller can stop at its duration limit. `file` contains `track`. */
export async function decodeTrack(
  track: InputAudioTrack,
  file: Uint8Array,
): Promise<AsyncIterable<AudioChunk>> {
  const codec = await track.getCodec();
  if (codec === 'aac') return runDecoder(await configureAacDecoder(track), readPackets(track));
  if (codec === 'opus') return runDecoder(await configureOpusDecoder(track), readPackets(track));
  if (codec === 'mp3') return runDecoder(await createMp3Decoder(), readPackets(track));
  // These two decoders parse their container themselves.
  if (codec === 'vorbis') return runDecoder(await createVorbisDecoder(), splitFile(file));
  return runDecoder(createWavDecoder(), splitFile(file));
}

async function configureAacDecoder(track: InputAudioTrack): Promise<StreamingDecoder> {
  const description = (await track.getDecoderConfig())?.description;
  return createAacDecoder({ asc: description as Uint8Array | undefined });
}

async function configureOpusDecoder(track: InputAudioTrack): Promise<StreamingDecoder> {
  const decoder = await createOpusDecoder();
  // libopus decodes any stream directly at this rate, which saves resampling.
  decoder.configure({ sampleRate: SAMPLE_RATE, channels: await track.getNumberOfChannels() });
  return { decode: (packet) => decoder.decodeFrames([packet]), free: () => decoder.free() };
}

async function* runDecoder(
  decoder: StreamingDecoder,
  inputs: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): AsyncGenerator<AudioChunk> {
  try {
    for await (const bytes of inputs) yield decoder.decode(bytes);
    if (decoder.flush) yield decoder.flush();
  } finally {
    decoder.free();
  }
}

async function* readPackets(track: InputAudioTrack): AsyncGenerator<Uint8Array> {
  for await (const packet of new EncodedPacketSink(track).packets()) yield packet.data;
}

function* splitFile(file: Uint8Array): Generator<Uint8Array> {
  for (let offset = 0; offset < file.length; offset += FILE_CHUNK_BYTES) {
    yield file.subarray(offset, offset + FILE_CHUNK_BYTES);
  }
}
