interface Credit {
  name: string;
  author: string;
  licence: string;
}

/** The same works as in docs/licences.md. Names and licence identifiers are not translated. */
export const CREDIT_GROUPS: {
  id: 'models' | 'data' | 'recordings' | 'artwork';
  credits: Credit[];
}[] = [
  {
    id: 'models',
    credits: [
      { name: 'TinyASR', author: 'dkaraush', licence: 'GPL-3.0-or-later' },
      { name: 'tinytranslate', author: 'dkaraush', licence: 'Apache-2.0' },
      { name: 'Silero VAD', author: 'Silero Team', licence: 'MIT' },
      { name: 'PP-OCRv4', author: 'PaddlePaddle Authors', licence: 'Apache-2.0' },
    ],
  },
  {
    id: 'data',
    credits: [
      { name: 'CC-CEDICT', author: 'MDBG and contributors', licence: 'CC BY-SA 4.0' },
      {
        name: 'Hanzi Writer Data',
        author: 'Make Me a Hanzi, Arphic Technology',
        licence: 'Arphic Public License',
      },
      { name: 'cnchar', author: 'theajack', licence: 'MIT' },
      { name: 'OpenCC', author: 'Carbo Kuo and contributors', licence: 'Apache-2.0' },
      { name: 'Rime Wubi', author: 'Gong Chen, Yu Yuwei', licence: 'LGPL-3.0' },
      { name: 'pinyin-pro', author: 'zh-lx', licence: 'MIT' },
      { name: 'KazNERD', author: 'ISSAI', licence: 'CC BY 4.0' },
      { name: 'Common Voice', author: 'Mozilla and contributors', licence: 'CC0' },
    ],
  },
  {
    id: 'recordings',
    credits: [
      { name: 'gcin-voice (A)', author: 'Edward Der-Hua Liu', licence: 'LGPL-3.0' },
      { name: 'gcin-voice (B)', author: 'ChionMeilin, voiced by Chu Lo', licence: 'CC BY 3.0' },
      { name: 'eSpeak NG', author: 'eSpeak NG contributors', licence: 'GPL-3.0-or-later' },
    ],
  },
  {
    id: 'artwork',
    credits: [
      { name: 'Inter', author: 'Rasmus Andersson', licence: 'OFL-1.1' },
      { name: 'Noto Naskh Arabic', author: 'The Noto Project Authors', licence: 'OFL-1.1' },
      { name: 'Noto Sans Arabic', author: 'The Noto Project Authors', licence: 'OFL-1.1' },
      { name: 'Ionicons', author: 'Ionic', licence: 'MIT' },
      { name: 'Fluent Emoji', author: 'Microsoft', licence: 'MIT' },
    ],
  },
];
