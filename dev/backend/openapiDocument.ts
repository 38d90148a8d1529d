import {
  blockSchema,
  bookingDetailSchema,
  bookingSchema,
  fields,
  qrSchema,
  refusalSchema,
  type RouteDefinition,
  routes,
  sessionSchema,
  spotSchema,
  successStatus,
  userSchema,
  vehicleSchema,
  zoneSchema,
} from '@baylet/types'
import * as z from 'zod'

const NAMED_SCHEMAS = {
  Block: blockSchema,
  Booking: bookingSchema,
  BookingDetail: bookingDetailSchema,
  Refusal: refusalSchema,
  Session: sessionSchema,
  Spot: spotSchema,
  SpotQr: qrSchema,
  User: userSchema,
  Vehicle: vehicleSchema,
  Zone: zoneSchema,
}

const WHO: Record<RouteDefinition['access'], string> = {
  guest: 'For anyone.',
  user: 'For anyone who is signed in.',
  host: 'For the host.',
  driver: 'For the driver.',
  party: 'For the driver and the host.',
}

const PHOTO_FORM = {
  type: 'object',
  properties: { photo: { type: 'string', format: 'binary', description: 'JPEG, PNG or WebP.' } },
  required: ['photo'],
}

const uri = (id: string): string => `#/components/schemas/${id}`

const embedded = ({
  $schema: _dialect,
  $id: _id,
  ...schema
}: z.core.JSONSchema.BaseSchema): z.core.JSONSchema.BaseSchema => schema

const options = {
  // As input, objects stay open to new fields.
  io: 'input',
  override: ({ jsonSchema }): void => {
    if (jsonSchema.format) {
      delete jsonSchema.pattern
    }
  },
} satisfies z.core.ToJSONSchemaParams

const describe = (schema: z.ZodType, io: 'input' | 'output' = 'input'): z.core.JSONSchema.BaseSchema =>
  embedded(z.toJSONSchema(schema, { ...options, io }))

const queryParameters = (query: z.ZodType): object[] => {
  const { required = [] } = describe(query)
  return Object.entries(describe(query, 'output').properties ?? {}).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }))
}

const parametersOf = ({ path, query, idempotent }: RouteDefinition): object[] => [
  ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: describe(name === 'date' ? fields.calendarDate : fields.id),
  })),
  ...(query ? queryParameters(query) : []),
  ...(idempotent ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } }] : []),
]

const requestBodyOf = ({ takes, body }: RouteDefinition): object | undefined => {
  if (takes === 'photo') {
    return { required: true, content: { 'multipart/form-data': { schema: PHOTO_FORM } } }
  }
  const mediaType = takes === 'form' ? 'application/x-www-form-urlencoded' : 'application/json'
  return body && { required: !body.safeParse({}).success, content: { [mediaType]: { schema: describe(body) } } }
}

export const openapiDocument = (): object => {
  const registry = z.registry<{ id: string }>()
  Object.entries(NAMED_SCHEMAS).forEach(([id, schema]) => registry.add(schema, { id }))

  const asJson = (schema: z.ZodType, routeName: string): object => {
    const id = registry.get(schema)?.id ?? `${routeName[0].toUpperCase()}${routeName.slice(1)}Reply`
    registry.add(schema, { id })
    return { 'application/json': { schema: { $ref: uri(id) } } }
  }

  const paths: Record<string, Record<string, object>> = {}
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})
    const content = route.gives ? { [route.gives]: {} } : route.reply && asJson(route.reply, name)
    operations[route.method] = {
      operationId: name,
      summary: route.summary,
      description: WHO[route.access],
      tags: [route.path.split('/')[1]],
      security: route.access === 'guest' ? [] : [{ accessToken: [] }],
      parameters: parametersOf(route),
      requestBody: requestBodyOf(route),
      responses: {
        [successStatus(route)]: { description: 'Done', content },
        default: {
          description: 'Refused',
          content: route.gives === 'text/html' ? content : asJson(refusalSchema, name),
        },
      },
    }
  }

  const { schemas } = z.toJSONSchema(registry, { ...options, uri })
  return {
    openapi: '3.1.0',
    info: { title: 'Baylet', version: '1.0.0', description: 'Conventions and refusal codes are in api.md.' },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(Object.entries(schemas).map(([id, schema]) => [id, embedded(schema)])),
    },
  }
}
