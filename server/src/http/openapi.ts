import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };
import { problemSchema } from './endpoint';

/** Documents every route registered after it that has a summary. */
export async function registerOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Erg Ladder', description: manifest.description, version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transformObject: jsonSchemaTransformObject,
    transform: ({ schema, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        schema: schema?.summary
          ? {
              ...schema,
              description: schema.body
                ? `The body may be ${rest.route.bodyLimit ?? app.initialConfig.bodyLimit} bytes, unpacked.`
                : undefined,
              security: rest.route.config?.access === 'public' ? [] : [{ bearer: [] }],
              response: Object.assign({ default: problemSchema }, schema.response),
            }
          : { hide: true },
      }),
  });
  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
