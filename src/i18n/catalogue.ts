/** One message in every interface language. `{{name}}` is replaced by the value `name`. */
export interface Message {
  /** The two forms are chosen by the value `count`. Kazakh and Chinese need only one. */
  en: string | { one: string; other: string };
  zh: string;
  /** Cyrillic. The Arabic-script message is converted from it. */
  kk: string;
  /** Replaces the conversion where readers of the Arabic script word it differently. */
  kkArab?: string;
  /** Russian is not an interface language, but a half of the Conversation screen can use it. */
  ru?: string;
}

export type Catalogue = Record<string, Message>;

/** Messages that can appear in a half of the Conversation screen. */
export type CatalogueWithRussian = Record<string, Message & { ru: string }>;
