import { addDays } from '@ronde/rules';
import { parse } from 'csv-parse/sync';
import { MONDAY, nightTime, shiftOf } from './night';

export const FORTNIGHT = { from: MONDAY, to: addDays(MONDAY, 13) };

/** From 22:00 to 06:00 with an unpaid half hour: 7.5 paid hours. */
export async function workFullNight(server, person, date = MONDAY) {
  const shift = shiftOf(server, person, date);
  await shift.sendEvents(
    shift.event('start', '22:00'),
    shift.event('break_start', '02:00', { minutes: 30 }),
    shift.event('end', '06:00'),
  );
  return shift;
}

/** The lines of an exported CSV, each by its headings. */
export const linesOf = (bytes, delimiter = ',') =>
  parse(Buffer.from(bytes), { bom: true, columns: true, delimiter });

/** Reads and changes hours as `person`. A change names the version that is current, unless told otherwise. */
export function hoursDesk({ api }) {
  const read = ({ id }) => api.getShiftHours({ params: { id } });
  const totals = (query) => api.getTimesheetTotals({ query: { ...FORTNIGHT, ...query } });
  const hours = (start, end, more) => ({
    startAt: start.includes('T') ? start : nightTime(start),
    endAt: end.includes('T') ? end : nightTime(end),
    breaks: [],
    reason: 'Confirmed by the guard',
    ...more,
  });
  const post = async (call, shift, body) =>
    api[call]({
      params: { id: shift.id },
      body: { version: body?.version ?? (await read(shift)).version, ...body },
    });

  return {
    read,
    totals,
    rows: async (query) => (await api.listTimesheets({ query: { ...FORTNIGHT, ...query } })).items,
    file: async (format, query) =>
      (await api.download('listTimesheets', { query: { ...FORTNIGHT, ...query, format } })).bytes,
    correct: (shift, start, end, more) => post('correctShift', shift, hours(start, end, more)),
    add: (person, start, end, more) =>
      api.addShift({ body: { userId: person.id, ...hours(start, end, more) } }),
    approve: (shift, more) => post('approveShift', shift, more),
    approveAll: async (seen) =>
      api.approveTimesheets({ body: { ...FORTNIGHT, people: (seen ?? (await totals())).people } }),
    dispute: ({ id }, note) => api.disputeShift({ params: { id }, body: { note } }),
    answer: ({ id }, note) => api.answerDispute({ params: { id }, body: { note } }),
    inbox: async (query = {}) => (await api.listReviewItems({ query })).items,
    dismiss: (items) => api.dismissReviewItems({ body: { ids: items.map(({ id }) => id) } }),
  };
}
