import { ROLLOUT_STATUSES } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { clearable, text } from '../core/fields';
import { fileAnswer, tableFormat, uploadedFile } from '../core/files';
import { defineProblems, failsAs, problemDetails } from '../core/problem';
import { buildingInput, roomInput } from './places';
import { routeStop } from './routes';

export const importProblems = defineProblems({
  file_damaged: { status: 400, message: 'This file is damaged, or is not a CSV or xlsx file.' },
  file_old_excel: {
    status: 400,
    message:
      'This is an old .xls file, or one with a password. Save it as xlsx or CSV, without a password.',
  },
  file_empty: { status: 400, message: 'This file is empty.' },
  file_unclosed_quote: { status: 400, message: 'A quotation mark on row {{row}} is never closed.' },
  file_wrong_encoding: {
    status: 400,
    message:
      'This file is not {{encoding}} text. Choose the encoding that it was saved in, often Windows-1252.',
    field: 'encoding',
  },
  unknown_encoding: { status: 400, message: 'This encoding is not known.', field: 'encoding' },
  file_unpacks_too_large: {
    status: 413,
    message: 'This workbook is over {{max}} MB once unpacked. Save only the sheet that you need.',
  },
  too_many_rows: { status: 413, message: 'This file has over 100,000 rows. Split it in several.' },
  too_many_people: {
    status: 413,
    message: 'One import can add or change {{max}} people at most. Split the file in several.',
  },
  too_many_routes: {
    status: 413,
    message:
      'One import can add or change {{routes}} routes with {{stops}} stops in all. Split the file in several.',
  },
  sheet_not_found: {
    status: 400,
    message: 'This workbook has no sheet “{{sheet}}”.',
    field: 'sheet',
  },
  column_not_found: { status: 400, message: 'This file has no column “{{column}}”.' },
  column_needed: {
    status: 400,
    message: 'No column was recognised as “{{field}}”. Say which one holds it.',
  },
  value_needed: {
    status: 400,
    message:
      'No column was recognised as “{{field}}”. Say which one holds it, or give one value for all rows.',
  },
  bad_country_code: { status: 400, message: 'A country code is 1 to 3 digits, as in +1.' },
  import_overtaken: {
    status: 409,
    message: 'Someone kept changing rooms during the import, so nothing was imported. Try again.',
  },

  // Why one row is skipped.
  cell_empty: { status: 400, message: '“{{column}}” is empty.' },
  cell_too_long: { status: 400, message: '“{{column}}” is over {{max}} characters long.' },
  cell_not_understood: { status: 400, message: '“{{value}}” is not valid for “{{column}}”.' },
  cell_is_date: {
    status: 400,
    message:
      'The spreadsheet turned “{{column}}” into a date. Format the column as text and type it again.',
  },
  row_repeated: { status: 409, message: 'This repeats row {{row}}.' },
  person_ambiguous: {
    status: 409,
    message: 'Several people have this name. Add their e-mail address or code.',
  },
  own_role: { status: 409, message: 'An import can’t change your own role.' },
  order_repeated: { status: 409, message: 'This stop has the same order as row {{row}}.' },
  room_ambiguous: {
    status: 409,
    message: 'Several rooms have this number. Add its building and floor.',
  },
  route_has_bad_row: { status: 400, message: 'Its route is left out because of row {{row}}.' },
});

export const IMPORT_KINDS = ['rooms', 'staff', 'routes'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a column can hold, in the order of an export. */
export const IMPORT_FIELDS = {
  rooms: [
    'building',
    'floor',
    'roomNumber',
    'name',
    'floorCovering',
    'tagUid',
    'stickerPlace',
    'rolloutStatus',
    'indoor',
    'noSignal',
    'instructions',
    'address',
  ],
  staff: ['displayName', 'lastName', 'email', 'phone', 'role', 'employeeCode', 'language'],
  routes: ['route', 'order', 'building', 'floor', 'roomNumber', 'expectedMinutes', 'weekdays'],
} as const;
export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

/** Each needs a column, unless it is one of `SHARED_FIELDS` and the options give its value. */
export const NEEDED_FIELDS: { [Kind in ImportKind]: ImportField<Kind>[] } = {
  rooms: ['roomNumber', 'building', 'floor'],
  staff: ['displayName'],
  routes: ['roomNumber', 'route', 'expectedMinutes'],
};

export const SHARED_FIELDS = ['building', 'floor', 'route', 'expectedMinutes'] as const;

const header = z.string().max(1000);

export const importOptions = z.object({
  dryRun: z.boolean().optional(),
  sheet: z.string().max(120).optional(),
  encoding: text(1, 40).optional(),
  /** Field to header. Null leaves the field out, even where a column for it was recognised. */
  columns: z
    .partialRecord(z.enum(Object.values(IMPORT_FIELDS).flat()), header.nullable())
    .optional(),
  building: clearable(buildingInput.shape.name),
  floor: clearable(roomInput.shape.floor),
  route: clearable(text(1, 120)),
  expectedMinutes: routeStop.shape.expectedMinutes.nullish(),
  /** Of new rooms. Active, if left out. */
  rolloutStatus: z.enum(ROLLOUT_STATUSES).optional(),
  /** Completes the phone numbers that have none. */
  countryCode: clearable(
    z
      .string()
      .refine(
        (code) => /^\+?[1-9]\d{0,2}$/.test(code),
        failsAs(importProblems, 'bad_country_code'),
      ),
  ),
});
export type ImportOptions = z.output<typeof importOptions>;

const importLayout = z.object({
  /** Empty for a CSV. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headers: z.array(z.object({ title: z.string(), samples: z.array(z.string()) })),
  /** Field to header. */
  columns: z.record(z.string(), z.string()),
  /** The building that the file names outside its table, as COBie does. */
  building: z.string().nullable(),
});
export type ImportLayout = z.output<typeof importLayout>;

/** `row` counts from the file's first; `label` says what the row is about. */
const importRow = z.object({ row: z.int(), label: z.string() });

const importResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.array(
    importRow.extend({
      reason: z.string(),
      code: z.string(),
      details: problemDetails.optional(),
    }),
  ),
  /** In a dry run: what would become of each row that is not skipped. */
  rows: z
    .array(importRow.extend({ outcome: z.enum(['created', 'updated', 'unchanged']) }))
    .optional(),
});
export type ImportResult = z.output<typeof importResult>;

const byKind = z.object({ kind: z.enum(IMPORT_KINDS) });

const upload = {
  method: 'POST',
  access: 'admin',
  multipart: true,
  body: z.object({ options: importOptions.default({}), file: uploadedFile }),
  response: importResult,
} as const;

export const importEndpoints = defineEndpoints({
  importRooms: {
    ...upload,
    path: '/admin/imports/rooms',
    summary: 'Add and update buildings, rooms and stickers from a CSV or xlsx file',
  },
  importStaff: {
    ...upload,
    path: '/admin/imports/staff',
    summary: 'Add and update people from a file; new ones with an e-mail address are invited',
  },
  importRoutes: {
    ...upload,
    path: '/admin/imports/routes',
    summary: 'Add and update routes from a file with one row for each stop',
  },
  inspectImport: {
    ...upload,
    path: '/admin/imports/:kind/layout',
    summary: 'The sheet and columns that an import would use',
    params: byKind,
    response: importLayout,
  },
  getImportProgress: {
    method: 'GET',
    path: '/admin/imports/rooms/progress',
    summary: 'How many rooms the running import has made ready',
    access: 'admin',
    response: z.object({ ready: z.int() }),
  },
  exportTable: {
    method: 'GET',
    path: '/admin/exports/:kind',
    summary: 'Rooms, staff or routes, as a file that imports back unchanged',
    access: 'admin',
    params: byKind,
    query: z.object({ format: tableFormat.default('csv') }),
    response: fileAnswer,
  },
});
