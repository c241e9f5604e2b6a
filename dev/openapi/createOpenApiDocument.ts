import { join } from 'node:path';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { errorResponseSchema } from '@finish-tally/core/schemas/apiError';
import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { payApplicationSchema } from '@finish-tally/core/schemas/payApplication';
import { z } from 'zod';
import { annotateCoreSchemas } from './annotateCoreSchemas';
import { getSuccessStatus, isBodyOptional, MEDIA_TYPES, type ApiRoute } from './ApiRoute';
import { API_ROUTES_BY_TAG } from './apiRoutes';

export const OPENAPI_DOCUMENT_PATH = join(import.meta.dirname, '../../docs/openapi.json');

const imageSchema = z.string().meta({ format: 'binary', description: 'A JPEG, PNG, WebP or HEIC file' });

function describeRequestBody(route: ApiRoute): ZodRequestBody | undefined {
  const { body, imageForm } = route;
  if (imageForm) {
    return { required: true, content: { 'multipart/form-data': { schema: imageForm.extend({ image: imageSchema }) } } };
  }
  return body && { required: !isBodyOptional(route), content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response, files }: ApiRoute): ResponseConfig {
  if (response) return { description: 'Success', content: { 'application/json': { schema: response } } };
  if (!files) return { description: 'Success' };
  return { description: 'The file', content: Object.fromEntries(files.map((format) => [MEDIA_TYPES[format], {}])) };
}

function describeRoute(route: ApiRoute, tag: string): RouteConfig {
  const { method, path, summary, roles, query, params = path.includes(':id') ? idParamsSchema : undefined } = route;
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    tags: [tag],
    summary,
    ...(roles.length > 0 ? { description: `Roles: ${roles.join(', ')}.` } : { security: [] }),
    request: { params, query, body: describeRequestBody(route) },
    responses: { [getSuccessStatus(route)]: describeSuccess(route), default: { $ref: '#/components/responses/Error' } },
  };
}

export async function createOpenApiDocument(): Promise<object> {
  await annotateCoreSchemas();
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('responses', 'Error', {
    description: 'A refused or failed request',
    content: { 'application/json': { schema: { $ref: '#/components/schemas/ErrorResponse' } } },
  });
  for (const [tag, routes] of Object.entries(API_ROUTES_BY_TAG)) {
    for (const route of routes) registry.registerPath(describeRoute(route, tag));
  }
  // A component takes the form of its first use, so PayApplication precedes its nullable use as `draft`.
  return new OpenApiGeneratorV31([errorResponseSchema, payApplicationSchema, ...registry.definitions]).generateDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Finish Tally API', version: '1.0.0' },
      security: [{ bearerToken: [] }],
    },
  );
}
