import { pageOf, pageQuery } from '../schemas/fields'
import {
  blockInputSchema,
  blockSchema,
  earningsQuery,
  earningsSchema,
  timelineQuery,
  timelineRowSchema,
} from '../schemas/hosting'
import type { RouteGroup } from './definition'

const blocking = {
  method: 'post',
  access: 'host',
  status: 201,
  idempotent: true,
  body: blockInputSchema,
  reply: blockSchema,
} as const

export const hostingRoutes = {
  blockSpot: { ...blocking, path: '/spots/:id/blocks', summary: 'Keep a spot for myself, once or weekly' },
  blockZone: { ...blocking, path: '/zones/:id/blocks', summary: 'Keep a whole zone for myself, once or weekly' },
  listBlocks: {
    method: 'get',
    path: '/zones/:id/blocks',
    access: 'host',
    summary: 'The current blocks of a zone and its spots',
    query: pageQuery,
    reply: pageOf(blockSchema),
  },
  removeBlock: { method: 'delete', path: '/blocks/:id', access: 'host', summary: 'Remove a block, or a whole series' },
  removeBlockDate: {
    method: 'delete',
    path: '/blocks/:id/dates/:date',
    access: 'host',
    summary: 'Remove one date from a weekly block',
  },
  readTimeline: {
    method: 'get',
    path: '/zones/:id/timeline',
    access: 'host',
    summary: "A day's bookings and blocks, a row per spot",
    query: timelineQuery,
    reply: pageOf(timelineRowSchema),
  },
  readEarnings: {
    method: 'get',
    path: '/me/earnings',
    access: 'user',
    summary: 'My takings by month and zone',
    query: earningsQuery,
    reply: earningsSchema,
  },
  exportEarnings: {
    method: 'get',
    path: '/me/earnings/export',
    access: 'user',
    summary: "A month's payments as CSV",
    query: earningsQuery,
    gives: 'text/csv',
  },
} as const satisfies RouteGroup
