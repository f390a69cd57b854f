import { en } from './en';
import { ptBR } from './pt-BR';

/** Maps each key path to the names that its text interpolates. */
function listPlaceholders(resource, path = '') {
  if (typeof resource === 'string')
    return [[path, [...new Set(resource.match(/(?<=\{\{)\w+/g))].sort()]];
  return Object.entries(resource).flatMap(([key, value]) =>
    listPlaceholders(value, `${path}.${key}`)
  );
}

it.each(Object.keys(en))(
  'namespace %s has the same keys and placeholders in both languages',
  (namespace) => {
    expect(Object.fromEntries(listPlaceholders(ptBR[namespace]))).toEqual(
      Object.fromEntries(listPlaceholders(en[namespace]))
    );
  }
);
