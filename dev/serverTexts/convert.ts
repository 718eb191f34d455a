import path from 'node:path';

import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { fr } from '../../src/locales/fr';
import { pt } from '../../src/locales/pt';
import type { Language } from '../../src/utils/language';
import { SHARED_KEYS } from './sharedKeys';

interface TextTree {
  [name: string]: string | TextTree;
}

/** A go-i18n file: each message is a text, or a text for each plural form. */
type ServerMessages = Record<string, string | Record<string, string>>;

const TEXTS: Record<Language, TextTree> = { en, es, fr, pt };

function flattenTexts(tree: TextTree, prefix: string): [id: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Turns `{{count, number}}` into `{{.Count}}`. */
function convertPlaceholders(text: string): string {
  return text.replace(
    /\{\{(\w)(\w*)[^}]*\}\}/g,
    (_match, initial: string, rest: string) => `{{.${initial.toUpperCase()}${rest}}}`,
  );
}

function convertTexts(language: Language): ServerMessages {
  const plainMessages: Record<string, string> = {};
  const pluralMessages: Record<string, Record<string, string>> = {};
  for (const [key, text] of flattenTexts(TEXTS[language], 'app.')) {
    const [id, pluralForm] = key.split(/_(one|many|other)$/);
    if (pluralForm) {
      pluralMessages[id] = { ...pluralMessages[id], [pluralForm]: convertPlaceholders(text) };
    } else {
      plainMessages[id] = convertPlaceholders(text);
    }
  }
  return { ...plainMessages, ...pluralMessages };
}

/** Returns the texts of SHARED_KEYS, each under the id `app.<key>`. */
export function buildServerMessages(language: Language): ServerMessages {
  const messages = Object.entries(convertTexts(language));
  const sharedIds = Object.entries(SHARED_KEYS).flatMap(([parentKey, names]) =>
    names.map((name) => `app.${parentKey}.${name}`),
  );
  return Object.fromEntries(
    sharedIds.flatMap((sharedId) => {
      const matches = messages.filter(([id]) => `${id}.`.startsWith(`${sharedId}.`));
      if (matches.length === 0) {
        throw new Error(`SHARED_KEYS names ${sharedId}, which has no text in ${language}`);
      }
      return matches;
    }),
  );
}

export function getServerMessagesPath(language: Language): string {
  return path.join(__dirname, '../../server/internal/locale/messages', `app.gen.${language}.json`);
}
