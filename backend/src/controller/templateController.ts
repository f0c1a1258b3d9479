import { templateDetailSchema, templateListSchema } from '@hyrox/domain/model/api';
import { type Context } from '../service/context';
import { getTemplate, listTemplates } from '../service/templateService';
import { type Api, idParamsSchema } from './api';

export function templateRoutes(api: Api, context: Context): void {
  api.get(
    '/templates',
    { schema: { summary: 'The published programs', response: { 200: templateListSchema } } },
    async () => ({ templates: await listTemplates(context) }),
  );

  api.get(
    '/templates/:id',
    {
      schema: {
        summary: 'A program with its sessions',
        params: idParamsSchema,
        response: { 200: templateDetailSchema },
      },
    },
    async (request) => ({ template: await getTemplate(context, request.params.id) }),
  );
}
