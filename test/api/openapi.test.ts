import { AREAS } from '@bunkbell/server/areas';
import { buildOpenApiDocument } from '@bunkbell/server/operations/openapi';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

test('docs/openapi.json matches the route table (npm run generate:openapi updates it)', () => {
  const storedDocument = JSON.parse(readFileSync('docs/openapi.json', 'utf8'));

  expect(storedDocument).toEqual(buildOpenApiDocument(AREAS));
});

test('every route has a name of its own, which is its operation id', () => {
  const routeNames = AREAS.flatMap((area) => Object.keys(area.routes));

  expect(routeNames.filter((name, index) => routeNames.indexOf(name) !== index)).toEqual([]);
});
