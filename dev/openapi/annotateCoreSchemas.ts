import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { upperFirst } from 'es-toolkit';
import { z } from 'zod';

const SCHEMA_DIRECTORY = join(import.meta.dirname, '../../core/src/schemas');

const moduleSchema = z.looseObject({});

/** zod-to-openapi cannot convert `.catch()`, so each one within `schema` gets its inner type as metadata. */
function annotateFallbacks(schema: z.ZodType): void {
  z.toJSONSchema(schema, {
    unrepresentable: 'any',
    override({ zodSchema, jsonSchema }) {
      if (!(zodSchema instanceof z.ZodCatch)) return;
      z.globalRegistry.add(zodSchema, { type: jsonSchema.type, enum: jsonSchema.enum });
    },
  });
}

/** Names each object that core exports, so that `payRateSchema` becomes the component `PayRate`. */
export async function annotateCoreSchemas(): Promise<void> {
  for (const fileName of await readdir(SCHEMA_DIRECTORY)) {
    if (fileName.endsWith('.test.ts')) continue;
    const moduleName = `@finish-tally/core/schemas/${basename(fileName, '.ts')}`;
    for (const [name, value] of Object.entries(moduleSchema.parse(await import(moduleName)))) {
      if (!(value instanceof z.ZodObject || value instanceof z.ZodUnion)) continue;
      z.globalRegistry.add(value, { id: upperFirst(name.replace(/Schema$/, '')) });
      annotateFallbacks(value);
    }
  }
}
