import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

/** Returns each key with its sorted placeholders, as in "common.minutesShort {{minutes}}". */
function listSignatures(resource: object, keyPrefix = ''): string[] {
  return Object.entries(resource)
    .flatMap(([key, value]) => {
      if (typeof value !== 'string') return listSignatures(value, `${keyPrefix}${key}.`);
      const placeholders = value.match(/{{\w+}}/g) ?? [];
      return [keyPrefix + key, ...placeholders.sort()].join(' ');
    })
    .sort();
}

it.each(Object.entries({ es, fr, pt }))(
  '%s has the keys and placeholders of en',
  (_language, resource) => {
    expect(listSignatures(resource)).toEqual(listSignatures(en));
  },
);
