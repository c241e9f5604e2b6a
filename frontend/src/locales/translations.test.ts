import { flattenObject, mapValues } from 'es-toolkit/object';
import { en } from './en';
import { es } from './es';

/** Maps the key of each string to the set of its placeholders. */
function getPlaceholders(translations: object) {
  return mapValues(flattenObject(translations), (text: string) => new Set(text.match(/{{.+?}}/g)));
}

it('has every English string in Spanish, with the same placeholders', () => {
  expect(getPlaceholders(es)).toEqual(getPlaceholders(en));
});
