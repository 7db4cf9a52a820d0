export interface ModelFile {
  name: string;
  byteCount: number;
  sha256: string;
}

/** Weight files in the models/ directory of a GitHub repository. */
export interface ModelSource {
  repository: string;
  commit: string;
  files: ModelFile[];
}

export const SPEECH_MODEL: ModelSource = {
  repository: 'dkaraush/tinyasr',
  commit: '39021c5372df3d311c9968583c60331e03ab097b',
  files: [
    {
      name: 'kk-ky.tzf.gz',
      byteCount: 37_766_871,
      sha256: '8cebf29c2f128fbbeed46a93681f47303dc80d0418a723671ba56fe2c2da1f06',
    },
    {
      name: 'zh.tzf.gz',
      byteCount: 37_248_441,
      sha256: '5c381dab6ed388ac485c957835e3fe0d67edaebf00c98163b0666dabab478eea',
    },
    {
      name: 'en-ru-uk.tzf.gz',
      byteCount: 33_400_935,
      sha256: '5215d4e6c90b9c119f1267862d83833ba5b6ea9c28c5df4ebefe4265e26f2f53',
    },
    {
      name: 'silero_vad.onnx.gz',
      byteCount: 1_936_861,
      sha256: '4f4fd094f7d05a852d037c5c190c91fd2c0b87047f4f788da63ad7322e7fbc13',
    },
  ],
};

// Earlier commits of this repository are licensed under GPL-3.0 instead of Apache-2.0.
export const TRANSLATION_MODEL: ModelSource = {
  repository: 'dkaraush/tinytranslate',
  commit: '7a5531ca12c0712394664dd7dc9f94d888c9a6c5',
  files: [
    {
      name: 'core.ttpack.gz',
      byteCount: 25_417_297,
      sha256: '3c018c6c600e34404f85a8b31a82ffb93d2373e8672c84a063d5e667d8221d07',
    },
    {
      name: 'kk.ttpack.gz',
      byteCount: 3_404_135,
      sha256: '2c8a77debb7805aa25e3acc3d6f0f7c79eefebf4f75d06fa05f1fa65c04b937f',
    },
    {
      name: 'kk_in.ttpack.gz',
      byteCount: 7_006_090,
      sha256: '5231b97efb1a2a9ee7160cd18b3d2547b507648f49df77ae74c1669a6360a1e4',
    },
    {
      name: 'kk_out.ttpack.gz',
      byteCount: 7_400_285,
      sha256: '517cefe54125f9fe8f445956b9ab8598f313b64ec30ce769bb5d8440649de4e0',
    },
    {
      name: 'zh.ttpack.gz',
      byteCount: 3_374_439,
      sha256: 'd47ae42daf47c09174c355e9b4447f2cc4c7ceed9b3c1acb7d46531b194abaac',
    },
    {
      name: 'zh_in.ttpack.gz',
      byteCount: 7_000_540,
      sha256: 'a6ed93462a371f4043e5817effe8c952d51cc897709bb680a10576b81e498c73',
    },
    {
      name: 'zh_out.ttpack.gz',
      byteCount: 7_429_201,
      sha256: '0497c622784db5e61e1d86cf091b9b0b773e5f3c3441b76365717ce78dc34faa',
    },
    {
      name: 'en.ttpack.gz',
      byteCount: 3_379_341,
      sha256: '86a555b72fd433fd9e113449ac5d7ba07de886238d8c4177b2783f7f8fbda34b',
    },
    {
      name: 'en_in.ttpack.gz',
      byteCount: 7_045_355,
      sha256: '3fa24794a4f2da8e5e7b62ca816a629f4e8b86a402beae0d3a28f9256f1761f7',
    },
    {
      name: 'en_out.ttpack.gz',
      byteCount: 7_479_962,
      sha256: 'ef7520183495692863a3308e9a60d87630ba10479b420b2e8e224f07fa6fc9a2',
    },
    {
      name: 'ru.ttpack.gz',
      byteCount: 3_397_292,
      sha256: 'b4041eddecad60c93b49ed906a7a3864a6c6d42451f3082aa15a4e2a1e8d3ed9',
    },
    {
      name: 'ru_in.ttpack.gz',
      byteCount: 7_020_295,
      sha256: '7de9485f525ab82d7eb09cd00492aa8705fa763337df9c064e31ffeb4a0ea332',
    },
    {
      name: 'ru_out.ttpack.gz',
      byteCount: 7_472_329,
      sha256: '6b6160a7bb3071c0281c5c064c513cce7ca57cc4c08758d91f77141819f72c7b',
    },
  ],
};
