import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { createStandInEngine } from '../../dev/standIns';
import type { Engines } from '../../src/engines';
import { startTestServer, TRANSLATE_BODY } from '../support/startTestServer';

const chineseEngine: Engines['translation'] = createStandInEngine(async ({ sentences }) =>
  sentences.map(() => [{ text: '医院', isFinished: true }]),
);

it.each([
  [true, 'yī yuàn'],
  [false, null],
])('returns the translation for wantPinyin %s', async (wantPinyin, pinyin) => {
  const { http } = await startTestServer({ engines: { translation: chineseEngine } });
  const response = await http
    .post('/translate')
    .send({ source: 'en', target: 'zh', text: 'hospital', wantPinyin });
  expect(response.body).toEqual({ text: '医院', pinyin, isUnverified: false });
});

it('converts between the Kazakh scripts', async () => {
  const { http } = await startTestServer();
  const response = await http
    .post('/translate')
    .send({ source: 'kk-Cyrl', target: 'kk-Arab', text: 'қазақ' });
  expect(response.body.text).toBe('قازاق');
});

it('accepts 2,000 code points written as escaped surrogate pairs', async () => {
  const { http } = await startTestServer();
  const body = `{"source":"zh","target":"en","text":"${'\\ud840\\udc00'.repeat(2000)}"}`;
  expect((await http.post('/translate').type('json').send(body)).status).toBe(200);
});

it.each([
  ['a lone surrogate', 'hello \ud800 world'],
  ['NUL', 'hello \0 world'],
  ['reserved model tags', 'hello <e0> <nl> </b>'],
  ['1,000 tiny sentences', 'a!'.repeat(1000)],
  ['2,000 characters without punctuation', 'word '.repeat(400)],
])('answers with well-formed text for %s', async (_name, text) => {
  const { http } = await startTestServer();
  const response = await http.post('/translate').send({ ...TRANSLATE_BODY, text });
  expect(response.body.text).toMatch(/^[^\0\p{Surrogate}]+$/u);
});

it.each([
  ['2,001 code points', { text: '好'.repeat(2001) }, 'text: Expected at most 2000 code points'],
  ['blank text', { text: ' \n' }, 'text: Expected a non-blank string'],
  ['a number as text', { text: 5 }, 'text: '],
  ['an unknown language', { source: 'fr' }, 'source: '],
])('answers 400 and names the field for %s', async (_name, fields, expectedMessage) => {
  const { http } = await startTestServer();
  const response = await http.post('/translate').send({ ...TRANSLATE_BODY, ...fields });
  expect(response.status).toBe(400);
  expect(response.body).toEqual({
    error: { code: 'invalid_request', message: expect.stringContaining(expectedMessage) },
  });
});

it.each([
  ['malformed JSON', 'json', '{"text":', 400, 'invalid_request'],
  ['a JSON array', 'json', '[]', 400, 'invalid_request'],
  [
    'an oversized body',
    'json',
    JSON.stringify({ text: 'a'.repeat(40_000) }),
    413,
    'payload_too_large',
  ],
  ['another media type', 'form', 'text=hello', 415, 'unsupported_media_type'],
])('refuses %s', async (_name, mediaType, body, status, code) => {
  const { http } = await startTestServer();
  const response = await http.post('/translate').type(mediaType).send(body);
  expect(response).toMatchObject({ status, body: { error: { code } } });
});

it('answers 415 for a compressed body', async () => {
  const { url } = await startTestServer();
  const response = await fetch(`${url}/translate`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync(JSON.stringify(TRANSLATE_BODY)),
  });
  expect(response.status).toBe(415);
});

it('forbids clients to cache a translation', async () => {
  const { http } = await startTestServer();
  const response = await http.post('/translate').send(TRANSLATE_BODY);
  expect(response.headers['cache-control']).toContain('no-store');
});
