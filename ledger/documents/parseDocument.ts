import * as v from 'valibot';

export type Parsed<Value> = Value & {
  /** Set when a field was invalid and holds a default. The verifier reports it. */
  isMalformed?: true;
};

export function isPlainObject(
  value: unknown,
): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Parses a document that may have been tampered with. Each invalid field takes
 * its value from `defaults`, so that the document can still be displayed.
 */
export function parseDocument<
  Schema extends v.ObjectSchema<v.ObjectEntries, undefined>,
>(
  schema: Schema,
  defaults: v.InferOutput<Schema>,
  document: unknown,
): Parsed<v.InferOutput<Schema>> {
  const result = v.safeParse(schema, document);
  if (result.success) {
    return result.output;
  }
  const source = isPlainObject(document) ? document : {};
  const validFields = Object.entries(schema.entries).flatMap(
    ([name, fieldSchema]) => {
      const field = v.safeParse(fieldSchema, source[name]);
      return field.success ? [[name, field.output] as const] : [];
    },
  );
  return {...defaults, ...Object.fromEntries(validFields), isMalformed: true};
}
