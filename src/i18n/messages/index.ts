import { about } from './about';
import { account } from './account';
import { alphabet } from './alphabet';
import { characters } from './characters';
import { common } from './common';
import { conversation } from './conversation';
import { dates } from './dates';
import { dialogues } from './dialogues';
import { feedback } from './feedback';
import { help } from './help';
import { history } from './history';
import { languages } from './languages';
import { learn } from './learn';
import { options } from './options';
import { photo } from './photo';
import { phrasebook } from './phrasebook';
import { pinyin } from './pinyin';
import { settings } from './settings';
import { shell } from './shell';
import { speech } from './speech';
import { translate } from './translate';
import { wordCategories } from './wordCategories';
import { words } from './words';

export const CATALOGUES = {
  about,
  account,
  alphabet,
  characters,
  common,
  conversation,
  dates,
  dialogues,
  feedback,
  help,
  history,
  languages,
  learn,
  options,
  photo,
  phrasebook,
  pinyin,
  settings,
  shell,
  speech,
  translate,
  wordCategories,
  words,
};
