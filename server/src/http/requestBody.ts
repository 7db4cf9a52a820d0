import { countCodePoints } from '@tildes/domain/limits';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import { z } from 'zod';
import { ServiceError } from '../serviceError';

// 2,000 code points take 24 kB when each is written as a pair of \u escapes.
const MAX_JSON_BYTES = 32 * 1024;
const MAX_FORM_OVERHEAD_BYTES = 16 * 1024;
const MULTIPART_LIMITS = { files: 1, fields: 8, parts: 10, fieldSize: 256, fieldNestingDepth: 0 };

const parseJson = express.json({ limit: MAX_JSON_BYTES, inflate: false });

/** A string of at most `maxLength` code points, which is also how JSON Schema counts. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Expected at most ${maxLength} code points`,
    )
    .meta({ maxLength });
}

/** Like `createTextSchema`, but white space alone is refused. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).regex(/\S/, 'Expected a non-blank string');
}

export async function readJsonBody<Body>(
  request: Request,
  response: Response,
  schema: z.ZodType<Body>,
): Promise<Body> {
  await runParser(parseJson, 'application/json', request, response);
  return validateBody(schema, request.body);
}

/** Reads one file, which stays in memory, and the text fields that `fieldSchema` describes. */
export async function readMultipartBody<Fields>(
  request: Request,
  response: Response,
  format: { fileField: string; maxFileBytes: number; fieldSchema: z.ZodType<Fields> },
): Promise<{ file: Buffer; fields: Fields }> {
  // multer reports an oversized file only after it has received the whole body.
  if (Number(request.get('Content-Length')) > format.maxFileBytes + MAX_FORM_OVERHEAD_BYTES) {
    throw createSizeError();
  }
  const parseMultipart = multer({
    storage: multer.memoryStorage(),
    limits: { ...MULTIPART_LIMITS, fileSize: format.maxFileBytes },
  }).single(format.fileField);
  await runParser(parseMultipart, 'multipart/form-data', request, response);
  if (!request.file)
    throw new ServiceError('invalid_request', `${format.fileField}: Expected a file`);
  return { file: request.file.buffer, fields: validateBody(format.fieldSchema, request.body) };
}

async function runParser(
  parser: RequestHandler,
  mediaType: string,
  request: Request,
  response: Response,
): Promise<void> {
  if (!request.is(mediaType) || (request.get('Content-Encoding') ?? 'identity') !== 'identity') {
    throw new ServiceError('unsupported_media_type', `Expected an uncompressed ${mediaType} body.`);
  }
  try {
    await promisify(parser)(request, response);
  } catch (error) {
    // The parsers' own messages quote the body, so they are not passed on.
    throw isSizeError(error)
      ? createSizeError()
      : new ServiceError('invalid_request', `The body is not the expected ${mediaType}.`);
  }
}

function createSizeError(): ServiceError {
  return new ServiceError('payload_too_large', 'The request body exceeds the size limit.');
}

function isSizeError(error: unknown): boolean {
  if (error instanceof multer.MulterError) return error.code === 'LIMIT_FILE_SIZE';
  return error instanceof Error && 'type' in error && error.type === 'entity.too.large';
}

function validateBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const issueMessages = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
  );
  throw new ServiceError('invalid_request', issueMessages.join('; '));
}
