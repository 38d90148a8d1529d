import * as z from '@baylet/zod'
import { pageOf, pageQuery } from '../schemas/fields'
import { addressQuery, bestSpotQuery, nearbyQuery, placeSchema, zoneSpotsQuery } from '../schemas/search'
import { listedSpotSchema, spotSchema } from '../schemas/spot'
import {
  nearbyZoneSchema,
  ownZoneSchema,
  reportInputSchema,
  reportSchema,
  zoneInputSchema,
  zoneSchema,
} from '../schemas/zone'
import type { RouteGroup } from './definition'

export const zoneRoutes = {
  findZones: {
    method: 'get',
    path: '/zones',
    access: 'guest',
    summary: 'Zones around a point, nearest first',
    query: nearbyQuery,
    reply: pageOf(nearbyZoneSchema),
  },
  findAddresses: {
    method: 'get',
    path: '/zones/addresses',
    access: 'guest',
    summary: 'Addresses that match a text, or the one at a point',
    query: addressQuery,
    reply: pageOf(placeSchema),
  },
  readZone: { method: 'get', path: '/zones/:id', access: 'guest', summary: 'A zone', reply: zoneSchema },
  listZoneSpots: {
    method: 'get',
    path: '/zones/:id/spots',
    access: 'guest',
    summary: "A zone's active spots by label, with their status now or for a stay",
    query: zoneSpotsQuery,
    reply: pageOf(listedSpotSchema),
  },
  findBestSpot: {
    method: 'get',
    path: '/zones/:id/best-spot',
    access: 'guest',
    summary: 'The cheapest free spot that matches; a car spot unless a type is named',
    query: bestSpotQuery,
    reply: z.object({ spot: spotSchema.nullable() }),
  },

  listOwnZones: {
    method: 'get',
    path: '/me/zones',
    access: 'user',
    summary: 'My zones by name',
    query: pageQuery,
    reply: pageOf(ownZoneSchema),
  },
  addZone: {
    method: 'post',
    path: '/zones',
    access: 'user',
    summary: 'Create a zone',
    idempotent: true,
    status: 201,
    body: zoneInputSchema,
    reply: zoneSchema,
  },
  editZone: {
    method: 'patch',
    path: '/zones/:id',
    access: 'host',
    summary: 'Edit a zone',
    body: zoneInputSchema.partial(),
    reply: zoneSchema,
  },
  removeZone: { method: 'delete', path: '/zones/:id', access: 'host', summary: 'Delete a zone and its spots' },

  listSavedZones: {
    method: 'get',
    path: '/me/saved-zones',
    access: 'user',
    summary: 'The zones that I have saved',
    query: pageQuery,
    reply: pageOf(zoneSchema),
  },
  saveZone: { method: 'put', path: '/me/saved-zones/:id', access: 'user', summary: 'Save a zone', reply: zoneSchema },
  unsaveZone: { method: 'delete', path: '/me/saved-zones/:id', access: 'user', summary: 'Forget a saved zone' },
  reportZone: {
    method: 'post',
    path: '/zones/:id/reports',
    access: 'user',
    summary: 'Report a listing to the operator',
    status: 201,
    body: reportInputSchema,
    reply: reportSchema,
  },
} as const satisfies RouteGroup
