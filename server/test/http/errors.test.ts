import { expect, it } from 'vitest';
import { createStandInEngine } from '../../dev/standIns';
import { ServiceError } from '../../src/serviceError';
import { startTestServer, TRANSLATE_BODY } from '../support/startTestServer';

async function translateWithEngineError(error: Error) {
  const translation = createStandInEngine<unknown, never>(() => Promise.reject(error));
  const { http } = await startTestServer({ engines: { translation } });
  return http.post('/translate').send(TRANSLATE_BODY);
}

it('answers 503 with Retry-After when the queue is full', async () => {
  expect(await translateWithEngineError(new ServiceError('server_busy', 'Full.'))).toMatchObject({
    status: 503,
    headers: { 'retry-after': '2' },
    body: { error: { code: 'server_busy', message: 'Full.' } },
  });
});

it('answers 500 without the message of an unexpected error', async () => {
  expect(await translateWithEngineError(new Error('/srv/models is corrupt'))).toMatchObject({
    status: 500,
    body: { error: { code: 'internal_error', message: 'The request could not be processed.' } },
  });
});

it.each(['/unknown', '/translate', '/%E0%A4%A'])(
  'answers 404 in the error shape for GET %s',
  async (path) => {
    const { http } = await startTestServer();
    expect(await http.get(path)).toMatchObject({
      status: 404,
      body: { error: { code: 'not_found' } },
    });
  },
);
