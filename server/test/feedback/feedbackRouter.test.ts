import { expect, it } from 'vitest';
import { createTestDatabase, startDatabaseProxy } from '../support/createTestDatabase';
import { startTestServer, TRANSLATE_BODY } from '../support/startTestServer';

async function storeItems(...bodies: object[]) {
  const { databaseUrl, repository } = await createTestDatabase();
  const { http } = await startTestServer({ config: { databaseUrl } });
  await Promise.all(bodies.map((body) => http.post('/feedback').send(body).expect(200)));
  return repository.listItems(10);
}

it('stores only the id, text, contact and time', async () => {
  const body = { id: 'item-1', text: "Рақмет'); drop table feedback; --", contact: '微信 aigul' };
  expect(await storeItems(body)).toEqual([{ ...body, createdAt: expect.any(Date) }]);
});

it('stores concurrent retries of an item once', async () => {
  const body = { id: 'item-1', text: 'Thanks', contact: null };
  expect(await storeItems(body, body, body)).toHaveLength(1);
});

it('stores each item that has no id', async () => {
  expect(await storeItems({ text: 'Thanks' }, { text: 'Thanks' })).toHaveLength(2);
});

it('stores a blank contact as null', async () => {
  expect(await storeItems({ text: 'Thanks', contact: ' ' })).toMatchObject([{ contact: null }]);
});

it('stores NUL and lone surrogates as replacement characters', async () => {
  const items = await storeItems({ text: 'a\0b\ud800', contact: 'c\0' });
  expect(items).toMatchObject([{ text: 'a\ufffdb\ufffd', contact: 'c\ufffd' }]);
});

it('counts the length limit in code points', async () => {
  const text = '😀'.repeat(1000);
  expect(await storeItems({ text })).toMatchObject([{ text }]);
});

it.each([
  ['1,001 code points', { text: 'a'.repeat(1001) }],
  ['blank text', { text: ' ' }],
  ['an oversized contact', { text: 'Thanks', contact: 'a'.repeat(201) }],
  ['a control character in the id', { text: 'Thanks', id: 'a\0' }],
])('answers 400 for %s', async (_name, body) => {
  const { http } = await startTestServer();
  expect((await http.post('/feedback').send(body)).status).toBe(400);
});

/** Stores the item "first", then makes the database unreachable. */
async function startOutage() {
  const { databaseUrl, repository } = await createTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const { http } = await startTestServer({ config: { databaseUrl: proxy.databaseUrl } });
  const postItem = (id: string) => http.post('/feedback').send({ id, text: 'Thanks' });
  await postItem('first').expect(200);
  proxy.setAvailable(false);
  return { http, postItem, proxy, repository };
}

it('answers 503 during a database outage', async () => {
  const { postItem } = await startOutage();
  const response = await postItem('second').expect(503).expect('Retry-After', /^\d+$/);
  expect(response.body.error.code).toBe('database_unavailable');
});

it('still translates during a database outage', async () => {
  const { http } = await startOutage();
  expect((await http.post('/translate').send(TRANSLATE_BODY)).status).toBe(200);
});

it('stores a retry after a database outage', async () => {
  const { postItem, proxy, repository } = await startOutage();
  await postItem('second').expect(503);
  proxy.setAvailable(true);
  await postItem('second').expect(200);
  expect(await repository.listItems(10)).toMatchObject([{ id: 'second' }, { id: 'first' }]);
});
