import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { droppedIfBad, instant } from '../core/fields';
import { fileAnswer } from '../core/files';
import { user } from './users';

export const privacyEndpoints = defineEndpoints({
  markNoticeSeen: {
    method: 'POST',
    path: '/me/privacy-notice',
    summary: 'Record when the privacy notice was seen, now by default; the first date stands',
    access: 'employee',
    body: z.object({ seenAt: droppedIfBad(instant) }),
    response: user,
  },
  exportOwnData: {
    method: 'GET',
    path: '/me/export',
    summary: 'All that the server holds about the caller, as a workbook',
    access: 'employee',
    response: fileAnswer,
  },
});
