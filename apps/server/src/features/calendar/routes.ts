import { id } from '@runclub/contract/fields';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { createContext, type Dependencies } from '../../context';
import { NotFound } from '../../http/refusal';
import { areHashesEqual } from '../../keyed-hash';
import { getEventFileName, getFeedFileName } from './links';
import { renderEvent, renderFeed } from './render-calendar';

interface CalendarRoute {
  Params: { id: string; fileName: string };
}

const ID_SCHEMA = id();

/** The file name is the address's signature. */
function assertFileName(actual: string, expected: string): void {
  if (!areHashesEqual(actual, expected)) throw new NotFound('calendar');
}

function sendCalendar(reply: FastifyReply, fileName: string, content: string): FastifyReply {
  return reply
    .type('text/calendar; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .header('cache-control', 'no-store')
    .send(content);
}

export function registerCalendarRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  app.get<CalendarRoute>('/feeds/bookings/:id/:fileName', async ({ params }, reply) => {
    if (!ID_SCHEMA.isValidSync(params.id)) throw new NotFound('calendar');
    const context = createContext(dependencies);
    assertFileName(params.fileName, await getFeedFileName(context, params.id));
    return sendCalendar(reply, 'bookings.ics', await renderFeed(context, params.id));
  });

  app.get<CalendarRoute>('/feeds/practices/:id/:fileName', async ({ params }, reply) => {
    const context = createContext(dependencies);
    assertFileName(params.fileName, getEventFileName(context.settings, params.id));
    return sendCalendar(reply, 'practice.ics', await renderEvent(context, params.id));
  });
}
