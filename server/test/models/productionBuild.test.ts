import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { loadClips } from '../../benchmark/inputs';
import { runWithProductionServer } from '../../benchmark/productionServer';
import { EVALUATION_DATA_DIRECTORY, MODEL_DIRECTORY } from '../../dev/environment';
import { SERVER_DIRECTORY } from '../../src/paths';
import { describeWithFiles } from '../support/describeWithFiles';

const REQUIRED_PATHS = [
  join(MODEL_DIRECTORY, 'speech/kk-ky.tzf.gz'),
  join(MODEL_DIRECTORY, 'translation/core.ttpack.gz'),
  join(EVALUATION_DATA_DIRECTORY, 'speech'),
];

describeWithFiles('production build', REQUIRED_PATHS, () => {
  it('turns Kazakh speech into Chinese with pinyin, through Arabic script', async () => {
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts'], {
      cwd: SERVER_DIRECTORY,
    });
    const [{ audio }] = await loadClips('kk-Cyrl');
    await runWithProductionServer({}, async ({ client }) => {
      const { text } = await client.transcribe(audio, 'kk-Arab');
      expect(text).toContain('جۇمىس');
      expect(
        await client.translate({ source: 'kk-Arab', target: 'zh', text, wantPinyin: true }),
      ).toMatchObject({
        text: expect.stringContaining('我们'),
        pinyin: expect.stringContaining('wǒ men'),
      });
    });
  });
});
