/** Serves an OpenAPI description of the contract endpoints that are mounted. */

import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Endpoint } from '@kairan/contract';
import manifest from '../../package.json' with { type: 'json' };
import type { Settings } from '../settings';

const refusal = z.looseObject({ code: z.string(), message: z.string() }).describe('Refusal');

function describeSuccess({ answer, responseType, redirects }: Endpoint) {
  if (redirects) return { 302: z.null().describe('Redirect') };
  if (!answer && !responseType) return { 204: z.null().describe('Success') };
  const content = { [responseType ?? 'application/json']: { schema: answer ?? z.file() } };
  return { 200: { description: 'Success', content } };
}

function describeEndpoint(endpoint: Endpoint): FastifySchema {
  return {
    summary: endpoint.summary,
    description: endpoint.access === 'admin' ? 'Requires the administrator role.' : undefined,
    tags: endpoint.path.split('/').slice(1, 2),
    security: endpoint.access === 'anyone' ? [] : [{ accessToken: [] }],
    params: endpoint.params,
    querystring: endpoint.query,
    headers: endpoint.headers,
    body: endpoint.body ?? endpoint.multipart,
    consumes: endpoint.multipart && ['multipart/form-data'],
    response: { ...describeSuccess(endpoint), default: refusal },
  };
}

export async function serveOpenApi(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kairan', version: manifest.version },
      servers: [{ url: settings.PUBLIC_URL }],
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const endpoint = document.route.config?.endpoint;
      const schema = endpoint ? describeEndpoint(endpoint) : { hide: true };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  app.get('/openapi.json', async () => app.swagger());
}
