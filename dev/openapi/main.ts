import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument, OPENAPI_DOCUMENT_PATH } from './createOpenApiDocument';

await writeFile(OPENAPI_DOCUMENT_PATH, JSON.stringify(await createOpenApiDocument()));
