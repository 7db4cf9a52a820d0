import type { KazakhLanguage, Language } from '@tildes/domain/languages';
import { convertScript } from '@tildes/domain/script/convertScript';

import type { AppDriver } from '../support/appDriver';

export const SAMPLES = {
  pharmacy: { kk: 'Дәріхана қай жерде?', zh: '药店在哪里？', pinyin: 'yào diàn zài nǎ lǐ' },
  question: { kk: 'Қай жеріңіз ауырады?', zh: '您哪里不舒服？', pinyin: 'nín nǎ lǐ bù shū fu' },
  headache: {
    kk: 'Үш күннен бері басым ауырып тұр.',
    zh: '我头疼三天了。',
    pinyin: 'wǒ tóu téng sān tiān le',
  },
  dose: {
    kk: 'Күніне екі рет, тамақтан кейін 0,5 грамнан ішіңіз.',
    zh: '每天两次，饭后服用0.5克。',
    pinyin: 'měi tiān liǎng cì fàn hòu fú yòng kè',
  },
};

type Sample = (typeof SAMPLES)['dose'];

export function getSampleText(sample: Sample, language: Language) {
  return language === 'zh' ? sample.zh : convertScript(sample.kk, language as KazakhLanguage);
}

/** Makes the server hear and translate `sample`, in whichever direction is asked for. */
export async function stubTurn(app: AppDriver, sample: Sample, isUnverified = false) {
  await app.stubEndpoint('/transcribe', (request) => {
    const isChinese = /name="lang"\s+zh/.test(request.postData() ?? '');
    return { text: getSampleText(sample, isChinese ? 'zh' : app.kazakhScript) };
  });
  await app.stubEndpoint('/translate', (request) => {
    const { target, wantPinyin } = request.postDataJSON();
    return {
      text: getSampleText(sample, target),
      pinyin: wantPinyin ? sample.pinyin : null,
      isUnverified,
    };
  });
}

/** Feeds the microphone a tone whose loudness rises and falls like speech, for the level meter. */
export async function stubMicrophone(app: AppDriver) {
  await app.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const destination = context.createMediaStreamDestination();
      const oscillator = new OscillatorNode(context);
      const volume = new GainNode(context);
      const curve = Array.from(
        { length: 600 },
        (_, step) => 0.004 * 90 ** Math.abs(Math.sin(step * 0.9) * Math.cos(step * 0.23)),
      );
      volume.gain.setValueCurveAtTime(curve, 0, 60);
      oscillator.connect(volume).connect(destination);
      oscillator.start();
      return destination.stream;
    };
  });
}
