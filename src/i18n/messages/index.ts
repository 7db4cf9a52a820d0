import { about } from './about';
import { account } from './account';
import { common } from './common';
import { conversation } from './conversation';
import { dates } from './dates';
import { feedback } from './feedback';
import { help } from './help';
import { history } from './history';
import { languages } from './languages';
import { options } from './options';
import { photo } from './photo';
import { phrasebook } from './phrasebook';
import { settings } from './settings';
import { shell } from './shell';
import { speech } from './speech';
import { translate } from './translate';

export const CATALOGUES = {
  about,
  account,
  common,
  conversation,
  dates,
  feedback,
  help,
  history,
  languages,
  options,
  photo,
  phrasebook,
  settings,
  shell,
  speech,
  translate,
};
