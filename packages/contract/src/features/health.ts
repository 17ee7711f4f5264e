import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';

export const healthEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: '200 when the database answers and no job is overdue; else 503 with `details.cause`',
    access: 'public',
    unlimited: true,
    response: z.object({ status: z.literal('ok') }),
  },
});
