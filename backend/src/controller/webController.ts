import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { type FastifyRequest } from 'fastify';
import { Failure } from '../service/failure';
import { type Api } from './api';

const API_PATH = /^\/(auth|sync|templates|events|athletes|search|support|me|health|privacy)(\/|$)/;
/** Expo and Workbox put a hash of the content in these names, so their content never changes. */
const HASHED_FILE = /([.-][0-9a-f]{32}|workbox-[0-9a-f]{8})[.@][^/\\]*$/;

/** A missing script or image must fail as such: the page in its place would be cached as that file. */
function asksForScreen({ method, url, headers }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return (
    ['GET', 'HEAD'].includes(method) &&
    !API_PATH.test(path) &&
    (extname(path) === '' || (headers.accept ?? '').includes('text/html'))
  );
}

export async function webRoutes(app: Api, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const lasting = HASHED_FILE.test(path);
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    if (!asksForScreen(request))
      throw new Failure('not_found', 'There is nothing at this address.');
    if (!existsSync(join(webDir, 'index.html'))) {
      throw new Failure('not_found', 'The web app is not built. Run npm start, or set WEB_DIR.');
    }
    return reply.sendFile('index.html');
  });
}
