import fc from 'fast-check';
import type { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const HOSTILE_STRINGS = [
  '',
  '\0',
  'a\0b',
  '\ud800',
  "'; drop table users; --",
  '%_\\',
  '../..',
  '🐴'.repeat(50),
  'x'.repeat(5000),
];
const HOSTILE_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324];
const HOSTILE_DATES = ['0000-01-01', '9999-12-31', '2027-02-30'];

/** A value of any shape, for a field that expects a particular one. */
const hostileValue = fc.oneof(
  fc.constantFrom<unknown>(...HOSTILE_STRINGS, ...HOSTILE_NUMBERS, null, undefined),
  fc.jsonValue({ maxDepth: 2 }),
);

function createStringArbitrary({ format }: JsonSchema, knownIds: string[]): fc.Arbitrary<string> {
  const date = fc.oneof(
    { weight: 20, arbitrary: fc.constantFrom('2027-05-01', '2027-05-14', '2027-06-30') },
    fc.constantFrom(...HOSTILE_DATES),
  );
  switch (format) {
    case 'uuid':
      return fc.oneof(fc.constantFrom(...knownIds), fc.uuid({ version: 4 }));
    case 'date':
      return date;
    case 'date-time':
      return date.map((text) => `${text}T09:00:00.000Z`);
    case 'email':
      return fc.constantFrom('rider@example.com', 'RIDER@example.com');
    default:
      return fc.oneof(
        { weight: 6, arbitrary: fc.constantFrom('Europe/London', '123456', 'maya') },
        fc.string(),
        fc.constantFrom(...HOSTILE_STRINGS),
      );
  }
}

function createValidArbitrary(
  schema: JsonSchema,
  createChild: (child: unknown) => fc.Arbitrary<unknown>,
  knownIds: string[],
): fc.Arbitrary<unknown> {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createChild));
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([name, child]) => [name, createChild(child)]),
        ),
      );
    case 'array':
      return fc.array(createChild(schema.items), {
        minLength: schema.minItems ?? 0,
        maxLength: (schema.minItems ?? 0) + 2,
      });
    case 'string':
      return createStringArbitrary(schema, knownIds);
    case 'integer':
    case 'number':
      return fc.constantFrom(
        schema.minimum ?? 0,
        (schema.minimum ?? 0) + 1,
        schema.maximum ?? Number.MAX_SAFE_INTEGER,
      );
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return hostileValue;
  }
}

const isSchema = (value: unknown): value is JsonSchema => typeof value === 'object' && value !== null;

/** Values that mostly satisfy a JSON schema, at its bounds, so that they pass validation and reach the handler. */
export function createSchemaArbitrary(schema: unknown, knownIds: string[]): fc.Arbitrary<unknown> {
  if (!isSchema(schema)) return hostileValue;
  const validValue = createValidArbitrary(
    schema,
    (child) => createSchemaArbitrary(child, knownIds),
    knownIds,
  );
  return fc.oneof({ weight: 60, arbitrary: validValue }, hostileValue);
}
