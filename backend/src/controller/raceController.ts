import {
  athleteDetailSchema,
  eventDetailSchema,
  eventListSchema,
  resultsPageSchema,
  searchAnswerSchema,
  startlistPageSchema,
  startlistSortSchema,
} from '@hyrox/domain/model/api';
import { MAX_SEARCH_LENGTH } from '@hyrox/domain/model/limits';
import { RACE_CATEGORIES } from '@hyrox/domain/model/vocabulary';
import { z } from 'zod';
import { type Context } from '../service/context';
import {
  getAthlete,
  getEvent,
  getEventResults,
  getStartlist,
  upcomingEvents,
} from '../service/raceService';
import { search } from '../service/searchService';
import { type Api, idParamsSchema } from './api';

const offset = z.coerce.number().int().min(0).default(0);
const startlistQuerySchema = z.object({ sort: startlistSortSchema.default('pb'), offset });
const resultsQuerySchema = z.object({ category: z.enum(RACE_CATEGORIES).default('open'), offset });

const searchQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .max(MAX_SEARCH_LENGTH, `Keep a search to ${MAX_SEARCH_LENGTH} characters.`)
    .default(''),
});

export function raceRoutes(api: Api, context: Context): void {
  api.get(
    '/events',
    { schema: { summary: 'Upcoming events, soonest first', response: { 200: eventListSchema } } },
    async () => ({ events: await upcomingEvents(context) }),
  );

  api.get(
    '/events/:id',
    {
      schema: { summary: 'An event', params: idParamsSchema, response: { 200: eventDetailSchema } },
    },
    async (request) => ({ event: await getEvent(context, request.params.id) }),
  );

  api.get(
    '/events/:id/startlist',
    {
      schema: {
        summary: "A page of an event's startlist",
        params: idParamsSchema,
        querystring: startlistQuerySchema,
        response: { 200: startlistPageSchema },
      },
    },
    (request) => getStartlist(context, { eventId: request.params.id, ...request.query }),
  );

  api.get(
    '/events/:id/results',
    {
      schema: {
        summary: "A page of one category's results, in finishing order",
        params: idParamsSchema,
        querystring: resultsQuerySchema,
        response: { 200: resultsPageSchema },
      },
    },
    (request) => getEventResults(context, { eventId: request.params.id, ...request.query }),
  );

  api.get(
    '/athletes/:id',
    {
      schema: {
        summary: 'An athlete with their results',
        params: idParamsSchema,
        response: { 200: athleteDetailSchema },
      },
    },
    (request) => getAthlete(context, request.params.id),
  );

  api.get(
    '/search',
    {
      schema: {
        summary: 'Events, athletes and results that match a text',
        querystring: searchQuerySchema,
        response: { 200: searchAnswerSchema },
      },
    },
    (request) => search(context, request.query.q),
  );
}
