import { TERMS } from '@ronde/contract';

export const imports = {
  title: 'Import and export',
  intro:
    'Bring in an Excel or CSV file as it is: you see every change before it is saved. An export can be edited and imported back, or serve as a template.',
  kind: TERMS.en.importKind,
  subject: { rooms: 'Room', staff: 'Person', routes: 'Route' },
  about: {
    rooms:
      'One row for each room, with its building, floor and number. A column of tag UIDs also registers stickers.',
    staff: 'One row for each person. A name is enough; people with an e-mail address are invited.',
    routes: 'One row for each stop, with its route, room and minutes. Import the rooms first.',
  },
  start: { rooms: 'Import rooms', staff: 'Import staff', routes: 'Import routes' },
  export: { xlsx: 'Export Excel', csv: 'Export CSV' },

  unreadable: 'This file could not be read',
  sheet: 'Sheet',
  encoding: 'Text encoding',
  encodingHint: 'With the right one, accents look as they should.',
  encodings: {
    'UTF-8': 'Most programs, and Excel’s “CSV UTF-8”',
    'Windows-1252': 'Excel’s plain “CSV” on Windows',
    'UTF-16': 'Excel’s “Unicode Text”',
    Macintosh: 'Excel’s “CSV (Macintosh)”',
  },
  newRooms: 'New rooms start as',
  starting: {
    planned: 'Activate them floor by floor, as the stickers go up.',
    active: 'Their stops count toward compliance at once.',
  },
  countryCode: 'Country code',
  countryCodeHint: 'Added to the phone numbers that have none.',
  columns: 'Columns',
  columnsHint:
    'Which column of your file holds what. Whatever is not in the file is left as it is.',
  notInFile: 'Not in this file',
  field: {
    ...TERMS.en.column,
    address: 'Building’s address',
    displayName: 'Full or first name',
    lastName: 'Last name',
  },
  shared: {
    building: 'Building for every row',
    floor: 'Floor for every row',
    route: 'Route for every row',
    expectedMinutes: 'Minutes for each new stop',
  },
  buildingHint: 'A name that none of your buildings has makes a new one.',

  preview: 'Preview',
  notSavedYet: 'This is a preview. Nothing is saved yet.',
  willInvite: 'Each new person with an e-mail address is sent an invitation.',
  nothingToDo: 'This file adds and changes nothing.',
  noRows: 'No rows under the header',
  noRowsHint: 'Go back and check the sheet, or pick another file.',
  show: 'Rows to show',
  outcome: {
    created_one: '{{number}} new',
    created_other: '{{number}} new',
    updated_one: '{{number}} changed',
    updated_other: '{{number}} changed',
    unchanged_one: '{{number}} unchanged',
    unchanged_other: '{{number}} unchanged',
    skipped_one: '{{number}} skipped',
    skipped_other: '{{number}} skipped',
  },
  row: 'Row',
  rowNumber: 'Row {{row}}',
  confirm: 'Confirm import',
  importing: 'Importing…',
  finished: 'Import finished',
  next: {
    rooms: 'Next, register a sticker in each room that has none.',
    planned:
      'Next, register the stickers and activate the rooms. A planned room doesn’t count yet.',
    staff: 'Next, print slips for the people who have no e-mail address.',
    routes: 'Next, give each new route to someone, under Schedule.',
  },
  failedHint: 'An import is saved whole or not at all, so it is safe to try again.',
  see: { rooms: 'See the buildings', staff: 'See the employees', routes: 'See the routes' },
};
