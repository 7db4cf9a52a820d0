import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { STAND_IN_TRANSCRIPTS } from '../../dev/standIns';
import { readAudioFixture } from '../support/readAudioFixture';
import { startTestServer } from '../support/startTestServer';

const RECORDING = readAudioFixture('tone-16k.m4a');
const RANDOM_BYTES = createHash('shake256', { outputLength: 100_000 }).update('seed').digest();
const FILE_PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="audio"; filename="a"\r\n\r\n';

async function postAudio(audio: Buffer, lang: string, fileField = 'audio') {
  const { http } = await startTestServer();
  return http.post('/transcribe').attach(fileField, audio, 'recording').field('lang', lang);
}

async function openUpload(headers = {}) {
  const { url } = await startTestServer();
  return request(`${url}/transcribe`, {
    method: 'POST',
    headers: { 'Content-Type': 'multipart/form-data; boundary=boundary', ...headers },
  });
}

it.each([
  ['kk-Cyrl', STAND_IN_TRANSCRIPTS.kk],
  ['kk-Arab', 'مەنىڭ باسىم اۋىرىپ تۇر.'],
  ['zh', STAND_IN_TRANSCRIPTS.zh],
])('returns the transcript in %s', async (lang, text) => {
  expect((await postAudio(RECORDING, lang)).body).toEqual({ text });
});

it.each([
  ['an empty file', Buffer.alloc(0), 'invalid_audio'],
  ['random bytes', RANDOM_BYTES, 'invalid_audio'],
  ['an M4A file truncated before its index', RECORDING.subarray(0, 2000), 'invalid_audio'],
  ['an hour of silence', readAudioFixture('silence-one-hour.m4a.gz'), 'audio_too_long'],
])('answers 422 for %s', async (_name, audio, code) => {
  expect(await postAudio(audio, 'zh')).toMatchObject({ status: 422, body: { error: { code } } });
});

it('answers 400 for an unknown language', async () => {
  expect((await postAudio(RECORDING, 'fr')).status).toBe(400);
});

it('answers 400 for a file under another field name', async () => {
  expect((await postAudio(RECORDING, 'zh', 'file')).status).toBe(400);
});

it('names the missing file field', async () => {
  const { http } = await startTestServer();
  const response = await http.post('/transcribe').field('lang', 'zh');
  expect(response.body.error).toEqual({
    code: 'invalid_request',
    message: 'audio: Expected a file',
  });
});

it('answers 400 for a multipart body without its final boundary', async () => {
  const upload = await openUpload();
  const [response] = await once(upload.end(`${FILE_PART_HEADER}bytes`), 'response');
  expect(response.statusCode).toBe(400);
});

it('answers 413 for an oversized Content-Length before the body is sent', async () => {
  const upload = await openUpload({ 'Content-Length': 1e9 });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

it('answers 413 for an oversized chunked body', async () => {
  const upload = await openUpload();
  upload.write(FILE_PART_HEADER);
  const [response] = await once(upload.end(Buffer.alloc(13 * 1024 * 1024)), 'response');
  expect(response.statusCode).toBe(413);
});

it('answers 415 for a compressed body', async () => {
  const upload = await openUpload({ 'Content-Encoding': 'gzip' });
  const [response] = await once(upload.end('bytes'), 'response');
  expect(response.statusCode).toBe(415);
});
