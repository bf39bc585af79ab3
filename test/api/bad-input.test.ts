import { ALL_ROLES } from '@bunkbell/core/accounts/roles';
import { LIMITS } from '@bunkbell/core/common/limits';
import { getPathParameterNames, hasRequestBody } from '@bunkbell/core/common/route';
import { FACT_KINDS, UPLOAD_KIND_NAMES } from '@bunkbell/core/sync/facts';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { createSignIn } from '@bunkbell/server/platform/access/authenticate';
import { mapValues, pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import * as z from 'zod';
import { DEMO_ORGANISATION_ID } from '../../dev/demo/logins';
import { createApiCaller } from '../../dev/server/api-caller';
import { startDemoServer } from '../support/demo-server';
import { buildReferenceFields, findResourceIds, ROUTES } from '../support/route-table';
import { connectSocket } from '../support/socket-client';

const SEED = Number(process.env.FUZZ_SEED ?? 20270108);
const MUTATIONS_PER_INPUT = Number(process.env.FUZZ_RUNS ?? 12);
const BAD_VALUES = [
  ...[null, true, -1, 0, 1.5, 2 ** 31, 1e308, [], {}, [null], [[[[[[]]]]]], { length: 1e9 }],
  ...[
    '',
    ' ',
    'a\u0000b',
    '\ud800',
    'x'.repeat(30_000),
    "'; drop table users; --",
    '%',
    '__proto__',
    'constructor',
    randomUUID(),
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '1900-01-01',
    '2199-12-31',
    '24:00',
    '0000-01-01T00:00:00Z',
    '2199-12-31T00:00:00Z',
  ],
];
const SAMPLE_TEXTS = ['text', '09:00', '07700 900123', '#0E8F7E', '04A1B2C3D4E5F6', '0'];
let demo;
let idsByKind;
let userId;
let user;

beforeAll(async () => {
  demo = await startDemoServer();
  userId = (await demo.signInAs('parent')).id;
  await demo.db
    .updateTable('users')
    .set({ roles: [...ALL_ROLES] })
    .where('id', '=', userId)
    .execute();
  const rollCall = await demo.db
    .selectFrom('rollCalls')
    .select('id')
    .where('kind', '=', 'routine')
    .executeTakeFirstOrThrow();
  idsByKind = {
    ...(await findResourceIds(demo.db, DEMO_ORGANISATION_ID, userId)),
    user: (await demo.signInAs('staff')).id,
    rollCall: rollCall.id,
  };
  idsByKind.order = idsByKind.medicationOrder;
});
beforeEach(async () => {
  user = createApiCaller(demo.server.http, await createSignIn(demo.server.context, userId));
});
afterAll(() => demo?.server.close());

/** A value that passes `schema` where that is easy, so that a mutated input gets past its other fields. */
function buildPlausibleValue(schema, fieldName = '') {
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant) return buildPlausibleValue(variant, fieldName);
  if (schema.enum || schema.const) return schema.const ?? schema.enum[0];
  if (schema.type === 'object') return mapValues(schema.properties ?? {}, buildPlausibleValue);
  if (schema.type === 'array') return [buildPlausibleValue(schema.items ?? {})];
  if (schema.type === 'boolean') return true;
  if (schema.type !== 'string') return Math.min(100, schema.maximum ?? 100);
  const valuesByFormat = {
    uuid: idsByKind[fieldName.replace(/Id$/, '')] ?? randomUUID(),
    date: fieldName === 'dob' ? '2016-03-01' : demo.getDate(0),
    'date-time': new Date().toISOString(),
    email: `${randomUUID()}@example.org`,
  };
  return (
    valuesByFormat[schema.format] ??
    SAMPLE_TEXTS.find((text) => text.match(schema.pattern))?.padEnd(schema.minLength ?? 0, 'x')
  );
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

function replaceAtPath(value, [key, ...rest], replacement) {
  return Object.assign(structuredClone(value), {
    [key]: rest.length > 0 ? replaceAtPath(value[key], rest, replacement) : replacement,
  });
}

/** Plausible inputs with all fields and with the required ones only, each also with one field replaced by a bad value. */
function buildInputs(zodSchema, referenceFields = {}) {
  const schema = z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' });
  const buildFullInput = () => ({ ...buildPlausibleValue(schema), ...referenceFields });
  const buildMinimalInput = () => pick(buildFullInput(), schema.required ?? []);
  return [buildFullInput, buildMinimalInput].flatMap((buildInput) => {
    const paths = listPaths(buildInput());
    if (paths.length === 0) return [buildInput()];
    const mutations = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...paths), fc.constantFrom(...BAD_VALUES))), {
      seed: SEED + paths.length,
      numRuns: MUTATIONS_PER_INPUT,
    });
    return [...mutations.map(([path, badValue]) => replaceAtPath(buildInput(), path, badValue)), buildInput()];
  });
}

test.each(UPLOAD_KIND_NAMES)('a bad record under %s is refused alone, without failing the upload', async (kindName) => {
  for (const record of buildInputs(FACT_KINDS[kindName].upload.schema)) {
    const { status } = await user.request(syncRoutes.uploadFacts, { [kindName]: [record, ...BAD_VALUES] });
    expect(status, JSON.stringify(record).slice(0, 500)).toBe(200);
  }
});

test('every bad socket frame gets an error frame, and the socket stays usable', async () => {
  const client = await connectSocket(demo.server, user);
  const frames = BAD_VALUES.filter((value) => JSON.stringify(value).length < 1000).flatMap((value) => [
    value,
    { type: value },
    { type: 'subscribe', channel: value },
    { type: 'subscribe', channel: `emergency:${value}` },
  ]);

  for (const frame of frames) client.sendFrame(frame);
  client.sendFrame({ type: 'ping' });

  await client.waitForEvent('pong');
  expect(client.events.filter(({ type }) => type === 'error')).toHaveLength(frames.length);
});

test('a socket frame over the limit closes the socket', async () => {
  const client = await connectSocket(demo.server, user);

  client.sendFrame('x'.repeat(LIMITS.socketFrameBytes));

  expect(await client.closeCode).toBe(1009);
});

test.each([
  ['over the size limit', `"${'x'.repeat(LIMITS.jsonBodyBytes)}"`, 413],
  ['malformed', '{"rollMarks":', 400],
  ['nested 100,000 deep', `{"sentAt":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
])('a JSON body that is %s is refused', async (_description, payload, expectedStatus) => {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };

  const response = await demo.server.http.inject({ method: 'POST', url: '/sync/marks', headers, payload });

  expect(response.statusCode).toBe(expectedStatus);
});

// Routes that remove records run last, so that the others still find theirs.
const orderedRoutes = sortBy(ROUTES, [(route) => Number(/^DELETE|cancel|erase|withdraw|move$/.test(route.name))]);

test('no route answers bad input with a server error', async () => {
  const failures = [];
  for (const route of orderedRoutes) {
    const caller = createApiCaller(demo.server.http, await createSignIn(demo.server.context, userId));
    const urlFieldNames = hasRequestBody(route) ? getPathParameterNames(route) : Object.keys(route.input.shape);
    // An unpaired surrogate cannot be written in a URL.
    const inputs = buildInputs(route.input, buildReferenceFields(route, idsByKind)).filter((input) =>
      urlFieldNames.every((name) => String(input[name]).isWellFormed()),
    );
    for (const input of inputs) {
      const { status } = await caller.request(
        route,
        input,
        route.upload && { fileName: 'a\u0000.csv', bytes: Buffer.from('PK\u0003\u0004\u0000,"') },
      );
      if (status >= 500) failures.push(`${route.name} ${JSON.stringify(input).slice(0, 300)}`);
    }
  }

  expect(failures).toEqual([]);
}, 300_000);
