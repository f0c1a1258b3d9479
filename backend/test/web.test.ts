import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from './support/testServer';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `/_expo/static/js/web/entry-${HASH}.js`;
const IMAGE = `/assets/__node_modules/icons/back.${HASH}@2x.png`;
const PAGE = '<!doctype html><title>App</title>';
const FILES = {
  '/index.html': PAGE,
  '/sw.js': 'worker',
  [IMAGE]: 'image',
  [SCRIPT]: 'plain',
  [`${SCRIPT}.br`]: brotliCompressSync('from brotli'),
  [`${SCRIPT}.gz`]: gzipSync('from gzip'),
};

let folder, server;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'hyrox-web-'));
  for (const [path, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), content);
  }
  server = await startTestServer({ WEB_DIR: folder });
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const get = (path, headers) => fetch(server.url + path, { headers });

describe('the web build', () => {
  it.each(['/', '/plans?level=beginner', '/program/open-beginner-12w-3d', '/message', '/race/a.b'])(
    'opens at %s, and is checked for a newer one each time',
    async (path) => {
      const answer = await get(path, { accept: 'text/html' });
      expect([answer.status, await answer.text()]).toEqual([200, PAGE]);
      expect(answer.headers.get('cache-control')).toBe('no-cache');
    },
  );

  it.each([
    'GET /sync/more',
    'GET /auth',
    'GET /me/logs',
    'PUT /sync',
    'POST /plans',
    'GET /old.js',
  ])('does not stand in for %s', async (route) => {
    const { status, body } = await server.call(route);
    expect([status, body.error.code]).toEqual([404, 'not_found']);
  });

  it.each([
    ['gzip, deflate, br', 'from brotli'],
    ['gzip, deflate', 'from gzip'],
    ['identity', 'plain'],
  ])('sends the file made for "%s"', async (encodings, content) => {
    const answer = await get(SCRIPT, { 'accept-encoding': encodings });
    expect(await answer.text()).toBe(content);
    expect(answer.headers.get('content-type')).toContain('javascript');
    expect(answer.headers.get('cache-control')).toContain('immutable');
    expect(answer.headers.get('vary')).toMatch(/accept-encoding/i);
  });

  it('lets browsers keep hashed files, but not the service worker or API answers', async () => {
    const caching = async (path) => (await get(path)).headers.get('cache-control');
    expect(await caching(IMAGE)).toBe('public, max-age=31536000, immutable');
    expect(await caching('/sw.js')).toBe('no-cache');
    expect(await caching('/auth/options')).toBe('no-store');
  });

  it('sends security headers that still work over plain HTTP', async () => {
    const { headers } = await get('/');
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('strict-transport-security')).toBeNull();
  });

  it("lets Expo's dev server call DELETE from another origin", async () => {
    const { status, headers } = await fetch(`${server.url}/me`, {
      method: 'OPTIONS',
      headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'DELETE' },
    });
    expect([status, headers.get('access-control-allow-methods')]).toEqual([
      204,
      'GET, POST, DELETE',
    ]);
  });

  it('says how to build it when it is missing', async () => {
    await rm(join(folder, 'index.html'));
    expect((await server.call('GET /')).body.error.message).toContain('npm start');
    expect((await server.call('GET /health')).body).toEqual({ status: 'ok' });
  });
});
