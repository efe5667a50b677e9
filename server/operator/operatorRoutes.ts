import { Hono } from 'hono';
import { timingSafeEqual } from 'hono/utils/buffer';
import { refusal } from '../standIn/refusal';
import type { StandInState } from '../standIn/StandInState';
import { operatorApi } from './operatorApi';

/** Everything under /operator. The token comes as `?token=` or as a bearer token. */
export function operatorRoutes(state: StandInState, token: string): Hono {
  return new Hono()
    .use(async (c, next) => {
      const given = c.req.query('token') ?? c.req.header('Authorization')?.replace(/^Bearer /i, '') ?? '';
      if (await timingSafeEqual(token, given)) return next();
      c.header('WWW-Authenticate', 'Bearer');
      throw refusal(401, 'This needs the operator token. Open the operator URL that the demo printed.');
    })
    .route('/api', operatorApi(state));
}
