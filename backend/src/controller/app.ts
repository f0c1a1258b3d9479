import compress from '@fastify/compress';
import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { type Settings } from '../config/settings';
import { type Context, type Pools } from '../service/context';
import { type Api } from './api';
import { apiRoutes } from './apiRoutes';
import { sendError } from './errors';
import { readJsonBodies } from './jsonBodies';
import { loggingOptions } from './logging';
import { webRoutes } from './webController';

/** Every route but `POST /sync`. The longest support message takes under half of it. */
const MAX_BODY_BYTES = 64 * 1024;
/** Room for a full batch over a poor mobile connection. */
const REQUEST_TIMEOUT_MS = 120_000;

export function createApp(settings: Settings, print: (line: string) => void): Api {
  return Fastify({
    ...loggingOptions(settings.production, print),
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // A request already on its way when shutdown starts is answered in full.
    return503OnClosing: false,
  }).withTypeProvider();
}

async function addSecurityHeaders(app: Api, { production }: Settings): Promise<void> {
  // Helmet's own middleware, because its Fastify plugin builds the policy anew for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'media-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'", 'data:'],
        // react-native-web writes its styles into the page.
        'style-src': ["'self'", "'unsafe-inline'"],
        // A phone on the same network loads the app over plain HTTP.
        'upgrade-insecure-requests': null,
      },
    },
    strictTransportSecurity: production && { includeSubDomains: false },
    // The social sign-in window reports back to the page that opened it.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  // Sessions are bearer tokens and never cookies, so another origin gains nothing by calling.
  await app.register(cors, {
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
}

export async function addRoutes(app: Api, context: Context, pools: Pools): Promise<void> {
  app.setErrorHandler(sendError);
  app.setValidatorCompiler(validatorCompiler);
  // Answers are checked against their schemas by the compiler and the tests, not on each request.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  readJsonBodies(app);
  await addSecurityHeaders(app, context.settings);
  await app.register(formBody);
  await app.register(compress, {
    encodings: ['gzip'],
    // Under this size an answer fits one flight of packets, so compressing it only costs CPU.
    threshold: 14_000,
    // Up to this size, compressing in place takes about as long as setting up a stream.
    syncThreshold: 128_000,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'hyrox-training API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await app.register((api) => apiRoutes(api.withTypeProvider(), context, pools));
  await webRoutes(app, context.settings.webDir);
}
