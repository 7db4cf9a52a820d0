import { expect, it } from 'vitest';
import { startTestServer, TRANSLATE_BODY } from '../support/startTestServer';

async function getStatuses(forwardedAddresses: string[], trustedProxies = 'loopback') {
  const { http } = await startTestServer({ config: { rateLimitPerMinute: 1, trustedProxies } });
  const statuses = [];
  for (const address of forwardedAddresses) {
    const response = await http
      .post('/translate')
      .set('X-Forwarded-For', address)
      .send(TRANSLATE_BODY);
    statuses.push(response.status);
  }
  return statuses;
}

it('answers 429 with Retry-After above the limit', async () => {
  const { http } = await startTestServer({ config: { rateLimitPerMinute: 1 } });
  await http.post('/translate').send(TRANSLATE_BODY);
  expect(await http.post('/translate').send(TRANSLATE_BODY)).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { error: { code: 'rate_limited' } },
  });
});

it('counts the clients behind a trusted proxy separately', async () => {
  expect(await getStatuses(['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
});

it('ignores addresses that a client prepends to X-Forwarded-For', async () => {
  expect(await getStatuses(['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'])).toEqual([200, 429]);
});

it('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
  expect(await getStatuses(['192.0.2.1', '192.0.2.2'], '198.51.100.1')).toEqual([200, 429]);
});

it('does not limit /health', async () => {
  const { http } = await startTestServer({ config: { rateLimitPerMinute: 1 } });
  await http.get('/health');
  expect((await http.get('/health')).status).toBe(200);
});

it('by default allows 50 conversations at one address, with 8 requests a minute each', async () => {
  const { http } = await startTestServer();
  for (let count = 1; count < 400; count++) await http.post('/translate');
  expect((await http.post('/translate').send(TRANSLATE_BODY)).status).toBe(200);
});

it('limits feedback to 30 requests a minute', async () => {
  const { http } = await startTestServer();
  for (let count = 0; count < 30; count++) await http.post('/feedback').send({}).expect(400);
  expect((await http.post('/feedback').send({})).status).toBe(429);
});
