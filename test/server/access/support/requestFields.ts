import { cloneDeep, set } from 'es-toolkit/compat';
import { z } from 'zod';
import { API_ROUTES } from './routes';
import type { RouteRequest } from './validRequests';

export interface RequestField {
  /** Within a RouteRequest, such as `body.lines.0.quantity`. */
  path: string;
  jsonSchema: z.core.JSONSchema.JSONSchema;
}

function listNestedFields(jsonSchema, path: string): RequestField[] {
  const variants = jsonSchema.anyOf ?? jsonSchema.oneOf;
  if (variants) return variants.flatMap((variant) => listNestedFields(variant, path));
  const children = jsonSchema.items ? { 0: jsonSchema.items } : (jsonSchema.properties ?? {});
  const nestedFields = Object.entries(children).flatMap(([key, child]) => listNestedFields(child, `${path}.${key}`));
  return [{ path, jsonSchema }, ...nestedFields];
}

/** Lists every field, at any depth, of the query and body schemas of an API route. */
export function listRequestFields(routeName: string): RequestField[] {
  const { query, imageForm, body = imageForm } = API_ROUTES[routeName];
  const options = { io: 'input', unrepresentable: 'any', metadata: z.registry() } as const;
  return Object.entries({ query, body })
    .flatMap(([part, schema]) => (schema ? listNestedFields(z.toJSONSchema(schema, options), part) : []))
    .filter(({ path }) => path.includes('.'));
}

export function replaceField(request: RouteRequest, path: string, value: unknown): RouteRequest {
  return set(cloneDeep(request), path, value);
}
