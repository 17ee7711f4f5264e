import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, date, id, instant, text } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { defineProblems, failsAs } from '../core/problem';

export const replacementProblems = defineProblems({
  same_person: {
    status: 400,
    message: 'The substitute must be someone other than the absent person.',
    field: 'substituteUserId',
  },
  route_not_held: {
    status: 409,
    message: 'The absent person does not have this route on this date.',
    field: 'absentUserId',
  },
  replacement_superseded: {
    status: 409,
    message: 'This replacement was undone already, or a later one must be undone first.',
  },
});

const handover = z
  .object({ absentUserId: id, substituteUserId: id, date, routeId: id })
  .refine(({ absentUserId, substituteUserId }) => absentUserId !== substituteUserId, {
    ...failsAs(replacementProblems, 'same_person'),
    path: ['substituteUserId'],
  });
export type Handover = z.output<typeof handover>;

export const replacementInput = handover.safeExtend({ reason: text(0, 500) });
export type ReplacementInput = z.output<typeof replacementInput>;

const warned = z.object({ warnings: z.array(z.enum(['substitute_already_assigned'])) });
export type ReplacementWarnings = z.output<typeof warned>;

export const replacement = z.object({
  id,
  assignmentId: id,
  absentUserId: id,
  absentName: z.string(),
  substituteUserId: id,
  substituteName: z.string(),
  date,
  routeId: id,
  routeName: z.string(),
  /** Only supervisors and admins get it. */
  reason: z.string().optional(),
  createdBy: id,
  createdAt: instant,
  undoneAt: instant.nullable(),
  /** It is the last of its chain. */
  canUndo: z.boolean(),
});
export type Replacement = z.output<typeof replacement>;

const replacementQuery = pageQuery.extend({
  date: date.optional(),
  from: date.optional(),
  to: date.optional(),
});
export type ReplacementQuery = z.output<typeof replacementQuery>;

export const replacementEndpoints = defineEndpoints({
  listReplacements: {
    method: 'GET',
    path: '/replacements',
    summary: 'List the replacements in force, latest date first; an employee gets their own',
    access: 'employee',
    module: 'replacements',
    query: replacementQuery,
    response: listOf(replacement),
  },
  checkReplacement: {
    method: 'GET',
    path: '/replacements/warnings',
    summary: 'The warnings that recording this replacement would give',
    access: 'supervisor',
    module: 'replacements',
    query: handover,
    response: warned,
  },
  createReplacement: {
    method: 'POST',
    path: '/replacements',
    summary: 'Move an assignment to a substitute',
    access: 'supervisor',
    module: 'replacements',
    body: replacementInput,
    response: replacement.extend(warned.shape),
  },
  undoReplacement: {
    method: 'POST',
    path: '/replacements/:id/undo',
    summary: 'Give the assignment back to the absent person',
    access: 'supervisor',
    module: 'replacements',
    params: byId,
    response: replacement,
  },
});
