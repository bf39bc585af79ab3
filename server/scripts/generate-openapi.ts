import { writeFile } from 'node:fs/promises';
import { AREAS } from '../src/areas';
import { buildOpenApiDocument } from '../src/operations/openapi';

await writeFile(new URL('../../docs/openapi.json', import.meta.url), JSON.stringify(buildOpenApiDocument(AREAS)));
