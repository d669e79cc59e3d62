import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Checks an answer against its schema and drops whatever that does not name. The type provider's
 * own runs the schema backwards, which zod cannot compile, and took a third of a request's time.
 */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (answer) => JSON.stringify(compiled.parse(answer));
};
