import path from 'node:path';
import { expect, test } from 'vitest';
import { DEV_APP_TEXTS, findDevOnlyTexts } from '../support/dev-only-texts';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer({ webAppDirectory: path.resolve('app/dist/web'), trustedProxies: ['127.0.0.2'] });

test.each(['app/dist/web', 'server/dist'])(
  'the production bundle in %s holds no stand-in and no demo login',
  (directory) => {
    expect(findDevOnlyTexts(directory)).toEqual([]);
  },
);

test('the texts that the production check looks for are in the dev bundle', () => {
  expect(findDevOnlyTexts('dev/dist/web')).toEqual(expect.arrayContaining(DEV_APP_TEXTS));
});

test('a screen’s URL gets the app under a CSP that allows only its own scripts', async () => {
  const { headers, body } = await server.http.inject('/app/balance');

  expect(body).toContain('<div id="root">');
  expect(headers['content-security-policy']).toContain("default-src 'self';script-src 'self' 'wasm-unsafe-eval';");
});

test('a hashed script is served compressed and immutable', async () => {
  const [url] = (await server.http.inject('/app/')).body.match(/\/app\/_expo\/[^"]+index-[^"]+/);

  const { headers } = await server.http.inject({ url, headers: { 'accept-encoding': 'br, gzip' } });

  expect(headers).toMatchObject({ 'content-encoding': 'br', 'cache-control': expect.stringContaining('immutable') });
});

test.each(['/health', '/me', `/app/missing-${'0'.repeat(32)}.js`])('the reply to %s is never cached', async (url) => {
  expect((await server.http.inject(url)).headers['cache-control']).toBe('no-store');
});

test.each([
  ['a trusted proxy', '127.0.0.2', '203.0.113.9'],
  ['any other peer', '127.0.0.3', '127.0.0.3'],
])('with X-Forwarded-For from %s at %s, the client address is %s', async (_peer, remoteAddress, expectedAddress) => {
  const { headers } = await server.http.inject({
    url: '/health',
    remoteAddress,
    headers: { 'x-forwarded-for': '203.0.113.9' },
  });

  const entry = JSON.parse(server.logLines.find((line) => line.includes(headers['x-request-id'])));
  expect(entry.req.address).toBe(expectedAddress);
});
