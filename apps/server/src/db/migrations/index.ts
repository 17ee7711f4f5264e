import { accounts } from './001-accounts';
import { signIn } from './002-sign-in';
import { jobs } from './003-jobs';
import { notifications } from './004-notifications';
import { places } from './005-places';
import { staging } from './006-staging';
import { shifts } from './007-shifts';
import { planning } from './008-planning';
import { safety } from './009-safety';
import { tickets } from './010-tickets';
import { chat } from './011-chat';
import { timesheets } from './012-timesheets';
import { privacy } from './013-privacy';
import { histories } from './014-histories';
import type { Migration } from './schema-tools';

/** Run in the order of their names. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-sign-in': signIn,
  '003-jobs': jobs,
  '004-notifications': notifications,
  '005-places': places,
  '006-staging': staging,
  '007-shifts': shifts,
  '008-planning': planning,
  '009-safety': safety,
  '010-tickets': tickets,
  '011-chat': chat,
  '012-timesheets': timesheets,
  '013-privacy': privacy,
  '014-histories': histories,
};
