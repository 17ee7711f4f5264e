import { accounts } from './010-accounts';
import { signIn } from './015-sign-in';
import { jobs } from './020-jobs';
import { notifications } from './025-notifications';
import { places } from './030-places';
import { staging } from './035-staging';
import { shifts } from './040-shifts';
import { planning } from './050-planning';
import { safety } from './070-safety';
import { tickets } from './110-tickets';
import { chat } from './120-chat';
import { timesheets } from './130-timesheets';
import { privacy } from './140-privacy';
import { contact } from './145-contact';
import { earlierCopies } from './160-earlier-copies';
import { watchIndexes } from './190-watch-indexes';
import type { Migration } from './schema-tools';

/** Run in the order of their names. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '010-accounts': accounts,
  '015-sign-in': signIn,
  '020-jobs': jobs,
  '025-notifications': notifications,
  '030-places': places,
  '035-staging': staging,
  '040-shifts': shifts,
  '050-planning': planning,
  '070-safety': safety,
  '110-tickets': tickets,
  '120-chat': chat,
  '130-timesheets': timesheets,
  '140-privacy': privacy,
  '145-contact': contact,
  '160-earlier-copies': earlierCopies,
  '190-watch-indexes': watchIndexes,
};
