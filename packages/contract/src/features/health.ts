import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';

export const healthEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: '200, or 503 with `details.cause` for a silent database or a late job',
    access: 'public',
    unlimited: true,
    response: z.object({ status: z.literal('ok') }),
  },
});
