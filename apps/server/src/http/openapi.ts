import swagger from '@fastify/swagger';
import { errorSchema } from '@recycling/core/http/envelopes';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { OpenAPIV3_1 } from 'openapi-types';

import { version } from '../../../../package.json';
import type { Access, Api } from './api';

const SECURITY: Partial<Record<Access, Record<string, string[]>[]>> = {
  open: [],
  guest: [{}, { bearer: [] }],
};

const PHOTO_BODY: OpenAPIV3_1.MediaTypeObject = {
  schema: {
    type: 'object',
    required: ['photo'],
    properties: { photo: { type: 'string', format: 'binary' } },
  },
};

type Operation = OpenAPIV3_1.OperationObject & {
  'x-takes-photo'?: boolean;
  requestBody?: OpenAPIV3_1.RequestBodyObject;
};

/** A route's schema describes only its JSON body. */
function addPhotoBodies(document: Partial<OpenAPIV3_1.Document>): void {
  const operations = Object.values(document.paths ?? {}).flatMap(
    (methods) => Object.values(methods ?? {}) as Operation[]
  );
  for (const operation of operations.filter((each) => each['x-takes-photo'])) {
    operation.requestBody = {
      required: true,
      content: {
        'multipart/form-data': PHOTO_BODY,
        ...operation.requestBody?.content,
      },
    };
  }
}

export async function publishOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gamified Recycling', version },
      servers: [{ url: '/api' }],
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(route) {
      const { access = 'member', takesPhoto } = route.route.config ?? {};
      const response = {
        ...(route.schema?.response as object | undefined),
        default: errorSchema,
      };
      const { schema, url } = jsonSchemaTransform({
        ...route,
        schema: { ...route.schema, response },
      });
      const security = SECURITY[access] ?? [{ bearer: [] }];
      return {
        url,
        schema: {
          ...schema,
          security,
          'x-access': access,
          ...(takesPhoto && { 'x-takes-photo': true }),
        },
      };
    },
    transformObject(document) {
      const { openapiObject } = document as {
        openapiObject: Partial<OpenAPIV3_1.Document>;
      };
      addPhotoBodies(openapiObject);
      return openapiObject;
    },
  });
  api.get(
    '/openapi.json',
    { config: { access: 'open' }, schema: { hide: true } },
    () => api.swagger()
  );
}
