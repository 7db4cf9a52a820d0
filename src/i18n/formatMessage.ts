// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { Language } from '@tildes/domain/languages';
import { localizeKazakh } from '@tildes/domain/script/regionalTerms';
import { createInstance } from 'i18next';

import type { Catalogue, Message } from './catalogue';
import { CATALOGUES } from './messages';

type Catalogues = typeof CATALOGUES;

/** `<catalogue>.<message>`, for example `common.cancel`. */
export type MessageKey = {
  [Name in keyof Catalogues]: `${Name}.${keyof Catalogues[Name] & string}`;
}[keyof Catalogues];

export type MessageValues = Record<string, string | number>;

const i18n = createInstance();
// React Native renders strings as text, so HTML escaping would only corrupt the values.
void i18n.init({ resources: {}, initAsync: false, interpolation: { escapeValue: false } });

function selectTemplate(message: Message, language: Language): Message['en'] {
  switch (language) {
    case 'kk-Arab':
      return message.kkArab ?? localizeKazakh(message.kk, 'kk-Arab');
    case 'kk-Cyrl':
      return message.kk;
    default:
      return message[language] ?? message.en;
  }
}

function buildResources(catalogue: Catalogue, language: Language): Record<string, string> {
  const resources: Record<string, string> = {};
  for (const [name, message] of Object.entries(catalogue)) {
    const template = selectTemplate(message, language);
    resources[name] = typeof template === 'string' ? template : template.other;
    if (typeof template !== 'string') resources[`${name}_one`] = template.one;
  }
  return resources;
}

export function formatMessage(language: Language, key: MessageKey, values?: MessageValues): string {
  const [catalogueName, messageName] = key.split('.') as [keyof Catalogues, string];
  // A catalogue is built on first use, so start-up converts only the messages that it shows.
  if (!i18n.hasResourceBundle(language, catalogueName)) {
    const resources = buildResources(CATALOGUES[catalogueName], language);
    i18n.addResourceBundle(language, catalogueName, resources);
  }
  const count = typeof values?.count === 'number' ? values.count : undefined;
  return i18n.t(messageName, { lng: language, ns: catalogueName, count, replace: values });
}
