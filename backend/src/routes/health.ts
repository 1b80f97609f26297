import { Hono } from 'hono';

export function createHealthRoutes(): Hono {
  return new Hono().get('/health', (context) => context.json({ status: 'ok' }));
}
