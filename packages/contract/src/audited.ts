import type { CheckedInput, Output } from './core/endpoint';
import type { EndpointName, endpoints } from './endpoints';
import type { AuditArea } from './features/audit';

type All = typeof endpoints;

/** Every change by a supervisor or an admin, and every call that can answer with a file. */
type Accountable = {
  [Name in EndpointName]:
    | (All[Name] extends { method: 'GET' } | { access: 'public' | 'employee' } ? never : Name)
    | (unknown extends Output<All[Name]> ? Name : never)
    | (CheckedInput<All[Name]> extends { query: infer Query }
        ? 'format' extends keyof Query
          ? Name
          : never
        : never);
}[EndpointName];

type Rule = readonly [area: AuditArea, subject: string];

/**
 * The calls that the audit log records, each with the kind of record that it acts on. A new
 * accountable endpoint is a type error until it has a line here, if only a null with its reason.
 */
export const auditedCalls = {
  invite: ['people', 'user'],
  resendInvite: ['people', 'user'],
  createUser: ['people', 'user'],
  updateUser: ['people', 'user'],
  signOutUser: ['people', 'user'],
  issueActivationCodes: ['people', 'users'],
  printActivationSlips: ['people', 'users'],
  importStaff: ['people', 'allPeople'],
  updateChannel: ['people', 'channel'],

  createBuilding: ['places', 'building'],
  updateBuilding: ['places', 'building'],
  deleteBuilding: ['places', 'building'],
  createRoom: ['places', 'room'],
  updateRoom: ['places', 'room'],
  deleteRoom: ['places', 'room'],
  setRollout: ['places', 'rooms'],
  deleteRooms: ['places', 'rooms'],
  createSticker: ['places', 'sticker'],
  updateSticker: ['places', 'sticker'],
  deleteSticker: ['places', 'sticker'],
  importRooms: ['places', 'allRooms'],

  createRoute: ['planning', 'route'],
  updateRoute: ['planning', 'route'],
  importRoutes: ['planning', 'allRoutes'],
  createAssignment: ['planning', 'assignment'],
  updateAssignment: ['planning', 'assignment'],
  deleteAssignment: ['planning', 'assignment'],
  createPattern: ['planning', 'pattern'],
  updatePattern: ['planning', 'pattern'],
  deletePattern: ['planning', 'pattern'],
  createReplacement: ['planning', 'replacement'],
  undoReplacement: ['planning', 'replacement'],

  addShift: ['hours', 'shift'],
  correctShift: ['hours', 'shift'],
  approveShift: ['hours', 'shift'],
  answerDispute: ['hours', 'shift'],
  approveTimesheets: ['hours', 'approvals'],
  dismissReviewItems: ['hours', 'reviewItems'],

  deleteTicket: ['tickets', 'ticket'],

  updateOrganisation: ['settings', 'organisation'],
  setRetention: ['settings', 'organisation'],
  startDrill: ['settings', 'organisation'],
  setAlertRule: ['settings', 'alertRule'],

  exportTable: ['exports', 'file'],
  listTimesheets: ['exports', 'file'],
  getProof: ['exports', 'file'],
  exportOwnData: ['exports', 'file'],

  // These only read.
  inspectImport: null,
  findTypicalTimes: null,
  previewRetention: null,
  // The alert itself keeps who and when, and nothing may slow these down.
  acknowledgeAlert: null,
  resolveAlert: null,
} as const satisfies Record<Accountable, Rule | null>;

type Calls = typeof auditedCalls;
export type AuditedCall = {
  [Name in keyof Calls]: Calls[Name] extends null ? never : Name;
}[keyof Calls];
export type AuditSubject = Calls[AuditedCall][1];

export function isAudited(name: string): name is AuditedCall {
  return Boolean((auditedCalls as Record<string, Rule | null>)[name]);
}
