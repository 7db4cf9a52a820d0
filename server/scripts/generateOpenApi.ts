import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import packageJson from '../package.json';
import { feedbackRoute } from '../src/feedback/feedbackSchema';
import { healthRoute } from '../src/health/healthSchema';
import { SERVER_DIRECTORY } from '../src/paths';
import { photoRoute } from '../src/photo/photoSchema';
import { transcribeRoute } from '../src/transcription/transcriptionSchema';
import { translateRoute } from '../src/translation/translationSchema';

const ROUTES = [translateRoute, transcribeRoute, photoRoute, feedbackRoute, healthRoute];

const generator = new OpenApiGeneratorV31(ROUTES.map((route) => ({ type: 'route', route })));
const document = generator.generateDocument({
  openapi: '3.1.0',
  info: { title: 'Tildes', version: packageJson.version, description: packageJson.description },
});
await writeFile(join(SERVER_DIRECTORY, 'openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
