import { common } from './common';
import { conversation } from './conversation';
import { dates } from './dates';
import { history } from './history';
import { languages } from './languages';
import { options } from './options';
import { phrasebook } from './phrasebook';
import { shell } from './shell';
import { speech } from './speech';
import { translate } from './translate';

export const CATALOGUES = {
  common,
  conversation,
  dates,
  history,
  languages,
  options,
  phrasebook,
  shell,
  speech,
  translate,
};
