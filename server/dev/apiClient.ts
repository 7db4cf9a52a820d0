import type { Language } from '@tildes/domain/languages';
import type { z } from 'zod';
import type { HealthResponse } from '../src/health/healthSchema';
import type { PhotoMode, PhotoResponse } from '../src/photo/photoSchema';
import type { transcribeResponseSchema } from '../src/transcription/transcriptionSchema';
import type {
  translateRequestSchema,
  translateResponseSchema,
} from '../src/translation/translationSchema';

export class HttpStatusError extends Error {
  constructor(
    readonly status: number,
    body: string,
  ) {
    super(`HTTP ${status}: ${body}`);
  }
}

/** The HTTP client of evaluation, benchmarks and model tests. Any status but 200 throws. */
export class ApiClient {
  constructor(private readonly baseUrl: string) {}

  translate(
    request: z.input<typeof translateRequestSchema>,
  ): Promise<z.infer<typeof translateResponseSchema>> {
    return this.postJson('/translate', request);
  }

  transcribe(audio: Uint8Array, lang: Language): Promise<z.infer<typeof transcribeResponseSchema>> {
    return this.postMultipart('/transcribe', { lang, audio });
  }

  readPhoto(image: Uint8Array, mode: PhotoMode): Promise<PhotoResponse> {
    return this.postMultipart('/photo', { mode, image });
  }

  getHealth(): Promise<HealthResponse> {
    return this.sendRequest('/health');
  }

  postJson<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest(path, new Blob([JSON.stringify(body)], { type: 'application/json' }));
  }

  postMultipart<Result>(
    path: string,
    fields: Record<string, string | Uint8Array>,
  ): Promise<Result> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      form.append(name, typeof value === 'string' ? value : new Blob([Uint8Array.from(value)]));
    }
    return this.sendRequest(path, form);
  }

  private async sendRequest<Result>(path: string, body?: Blob | FormData): Promise<Result> {
    const response = await fetch(this.baseUrl + path, { method: body ? 'POST' : 'GET', body });
    if (!response.ok) throw new HttpStatusError(response.status, await response.text());
    return (await response.json()) as Result;
  }
}
