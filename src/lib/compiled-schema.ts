import { z } from 'zod';

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/**
 * Returns an equivalent of `schema` that parses valid input several times faster. The first call generates its code,
 * which takes a few milliseconds, so use it for bulk input only.
 */
export function getCompiledSchema<Schema extends z.ZodType>(schema: Schema): Schema {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as Schema;
}
