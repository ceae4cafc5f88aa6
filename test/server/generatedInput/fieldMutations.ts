/** Replaces one field of a valid input. The schema supplies the names of the optional fields. */

import type { Endpoint } from '@kairan/contract';
import type { SeededRandom } from '../../../dev/random';
import type { RequestInput } from '../../../dev/requests/request';
import {
  generateCursor,
  generateFile,
  generateList,
  generateText,
  IDS,
  NUMBERS,
  TIME_ZONES,
  TIMES,
  WRONG_TYPES,
} from './values';

export interface Generator {
  random: SeededRandom;
  /** Ids that exist, so that a field also receives the id of another kind of record. */
  existingIds: string[];
}

/** Percent-encoded, this stays within Node's 16 KiB limit for the request line and headers. */
const MAX_URL_VALUE_LENGTH = 600;

export function convertToJsonSchema(schema) {
  return schema.toJSONSchema({ io: 'input', unrepresentable: 'any' });
}

function generateAnyValue({ random }: Generator): unknown {
  const pool = random.pickItem<unknown[]>([
    WRONG_TYPES,
    WRONG_TYPES,
    NUMBERS,
    IDS,
    [generateText(random)],
  ]);
  return random.pickItem(pool);
}

/** A value of the declared type, which is likely to pass validation and reach the handler. */
function generateTypedValue(generator: Generator, schema, validValue, fieldName: string): unknown {
  const { random, existingIds } = generator;
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return generateTypedValue(generator, random.pickItem(alternatives), validValue, fieldName);
  if (schema.properties) return mutateObject(generator, schema, validValue);
  if (schema.type === 'array') {
    const itemSchema = schema.items || schema.prefixItems[0];
    return generateList(random, 3, () =>
      generateTypedValue(generator, itemSchema, validValue?.[0], fieldName),
    );
  }
  if (schema.enum) return random.pickItem(schema.enum);
  if (schema.const) return schema.const;
  if (schema.type === 'boolean') return random.pickItem([true, false]);
  if (['integer', 'number'].includes(schema.type)) return random.pickItem(NUMBERS);
  if (schema.format === 'uuid') return random.pickItem([...IDS, ...existingIds]);
  if (schema.format === 'date-time') return random.pickItem(TIMES);
  if (schema.format === 'binary') return generateFile(random);
  if (fieldName === 'cursor') return generateCursor(random);
  return fieldName === 'timeZone' ? random.pickItem(TIME_ZONES) : generateText(random);
}

export function mutateObject(generator: Generator, schema, validObject) {
  const { random } = generator;
  const { properties = {} } = schema.oneOf ? random.pickItem(schema.oneOf) : schema;
  const fieldName = random.pickItem(Object.keys({ ...validObject, ...properties }));
  const value =
    random.getInteger(1, 3) === 1
      ? generateAnyValue(generator)
      : generateTypedValue(
          generator,
          properties[fieldName] ?? {},
          validObject?.[fieldName],
          fieldName,
        );
  return { ...validObject, [fieldName]: value };
}

/** A URL and a multipart field can carry only well-formed text. */
function convertValuesToText(values: object) {
  const entries = Object.entries(values).flatMap(([name, value]) => {
    if (value === undefined) return [];
    if (value instanceof File) return [[name, value]];
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    return [[name, text.slice(0, MAX_URL_VALUE_LENGTH).toWellFormed()]];
  });
  return Object.fromEntries(entries);
}

/** Returns undefined for a route that has no fields. */
export function mutateInput(generator: Generator, endpoint: Endpoint, input: RequestInput) {
  const { params, query, body, multipart: form } = endpoint;
  const parts = Object.entries({ params, query, body, form }).filter(
    ([partName, schema]) => schema ?? input[partName],
  );
  if (parts.length === 0) return undefined;

  const [partName, schema] = generator.random.pickItem(parts);
  const values = mutateObject(
    generator,
    schema ? convertToJsonSchema(schema) : {},
    input[partName],
  );
  return { ...input, [partName]: partName === 'body' ? values : convertValuesToText(values) };
}
