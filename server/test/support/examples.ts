/** The parts of JSON Schema and OpenAPI that the server's document uses for input. */
export interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  type?: string | string[];
  enum?: unknown[];
  format?: string;
  minimum?: number;
  properties?: Record<string, Schema>;
  items?: Schema;
}

export interface Operation {
  parameters?: { in: 'path' | 'query'; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: { 'application/json': { schema: Schema } } };
}

export interface ApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
}

/** A value that fits the schema. `known` gives those that a schema cannot describe, by name. */
export function exampleOf(
  schema: Schema,
  document: ApiDocument,
  known: Record<string, unknown>,
): unknown {
  const inner =
    schema.anyOf?.[0] ?? document.components.schemas[schema.$ref?.split('/').at(-1) ?? ''];
  if (inner) return exampleOf(inner, document, known);
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return '6f1c2f0e-8a53-4c1b-9d57-0c2f3a4b5c6d';
  if (schema.items) return [exampleOf(schema.items, document, known)];
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, field]) => [
      name,
      name in known ? known[name] : exampleOf(field, document, known),
    ]);
    return Object.fromEntries(fields);
  }
  if (schema.type === 'boolean') return true;
  return schema.type === 'integer' || schema.type === 'number' ? 1 : 'Some words';
}

export const BAD_VALUES: unknown[] = [
  ...[undefined, null, true, [], {}, [[]], [null], { toString: 1 }],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e21, 1e308, -1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', "'%_\\", 'NaN', '1e999', 'x'.repeat(5000), '__proto__'],
  '00000000-0000-0000-0000-000000000000',
  // Shaped like a page cursor, at a time that PostgreSQL does not have.
  '0000-01-01T00:00:00Z_0000-01-01T00:00:00Z_00000000-0000-0000-0000-000000000000',
];

/** Copies of a value, each with one part spoiled. Of a list, only the first item is tried. */
export function* spoiled(value: unknown, path = 'body'): Generator<[string, unknown]> {
  for (const bad of BAD_VALUES) yield [`${path} = ${JSON.stringify(bad)?.slice(0, 40)}`, bad];
  if (Array.isArray(value)) {
    for (const [label, first] of spoiled(value[0], `${path}[0]`))
      yield [label, [first, ...value.slice(1)]];
  } else if (value instanceof Object) {
    for (const [name, part] of Object.entries(value)) {
      for (const [label, bad] of spoiled(part, `${path}.${name}`))
        yield [label, { ...value, [name]: bad }];
    }
  }
}
