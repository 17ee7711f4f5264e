import { LANGUAGES } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { boundedDateRange, id } from '../core/fields';
import { fileAnswer } from '../core/files';
import { defineProblems } from '../core/problem';

/** A year of nights in a thousand rooms. The whole proof is held in memory while it is written. */
export const MAX_PROOF_STOPS = 366_000;

export const proofProblems = defineProblems({
  proof_too_long: {
    status: 413,
    message: 'This period holds too many stops for one document. Choose a shorter one.',
  },
});

const proofQuery = boundedDateRange.safeExtend({
  buildingId: id,
  format: z.enum(['pdf', 'xlsx']),
  /** The customer's. The caller's own, if left out. */
  language: z.enum(LANGUAGES).optional(),
});
export type ProofQuery = z.output<typeof proofQuery>;

export const proofEndpoints = defineEndpoints({
  getProof: {
    method: 'GET',
    path: '/proof',
    summary: 'A building’s proof of service, to send to its customer',
    access: 'supervisor',
    query: proofQuery,
    response: fileAnswer,
  },
});
