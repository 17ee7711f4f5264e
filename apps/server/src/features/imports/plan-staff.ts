import { email, newUser, storable, type NewUser, type UserChanges } from '@ronde/contract';
import { groupBy, matchKey } from '@ronde/rules';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { Problem } from '../../problem';
import type { Entry } from './entries';
import { changesTo, type Planning } from './plan';
import { findStaff, findTakenEmails } from './queries';
import { refuseRepeat, type Outcome } from './report';
import { languageOf, phoneOf, roleOf } from './values';

/** People are saved one by one in a single transaction, which must stay short. */
const MAX_CHANGES = 1000;

type PersonInFile = Partial<NewUser> & { displayName: string };
export type StaffChange = { newcomer: PersonInFile } | { id: string; changes: UserChanges };

function readPerson(entry: Entry<'staff'>, countryCode?: string | null): PersonInFile {
  const { shape } = newUser;
  return {
    displayName: entry.read(
      'displayName',
      shape.displayName,
      (name) => `${name} ${entry.text('lastName')}`,
    ),
    email: entry.optional('email', email),
    phone: entry.has('phone')
      ? entry.read('phone', shape.phone, (text) => text && phoneOf(text, countryCode))
      : undefined,
    role: entry.optional('role', shape.role, roleOf),
    employeeCode: entry.optional('employeeCode', shape.employeeCode),
    language: entry.optional('language', shape.language.unwrap(), languageOf),
  };
}

export async function planStaff(
  db: Db,
  { orgId, userId, entries, options, report }: Planning<'staff'>,
): Promise<StaffChange[]> {
  const staff = await findStaff(db, orgId);
  const byEmail = new Map(staff.map((user) => [user.email, user]));
  const byCode = new Map(staff.map((user) => [user.employeeCode, user]));
  const byName = groupBy(staff, ({ displayName }) => matchKey(displayName));
  const emails = entries.map((entry) => entry.text('email').toLowerCase());
  const takenEmails = await findTakenEmails(
    db,
    emails.filter((text) => storable.safeParse(text).success),
  );
  const firstRows = new Map<string, number>();
  const plan: StaffChange[] = [];

  /** By the surest thing that the row gives: an address, or else a code, or else a name. */
  function recognise(person: PersonInFile): UserRow | undefined {
    if (person.email) return byEmail.get(person.email);
    if (person.employeeCode) return byCode.get(person.employeeCode);
    const [user, namesake] = byName.get(matchKey(person.displayName)) ?? [];
    if (namesake) throw new Problem('person_ambiguous');
    return user;
  }

  function take(row: number, person: PersonInFile): Outcome {
    const user = recognise(person);
    const { email: address, ...fields } = person;
    const code = person.employeeCode;
    const keys = [
      user?.id ?? address ?? code ?? `name ${matchKey(person.displayName)}`,
      ...(code ? [code] : []),
    ];
    keys.forEach((key) => refuseRepeat(firstRows, key));
    if (code && byCode.has(code) && byCode.get(code) !== user) throw new Problem('code_in_use');
    if (!user && address && takenEmails.has(address)) throw new Problem('email_in_use');
    if (user && !user.active) throw new Problem('person_inactive');
    const changes = user && changesTo<UserChanges>(user, fields);
    if (user?.id === userId && changes?.role) throw new Problem('own_role');

    keys.forEach((key) => firstRows.set(key, row));
    if (changes && Object.keys(changes).length === 0) return 'unchanged';
    plan.push(changes ? { id: user.id, changes } : { newcomer: person });
    return user ? 'updated' : 'created';
  }

  for (const entry of entries) {
    report.judge(entry.row, entry.label('displayName', 'lastName', 'email'), () =>
      take(entry.row, readPerson(entry, options.countryCode)),
    );
  }
  if (plan.length > MAX_CHANGES) throw new Problem('too_many_people', { max: MAX_CHANGES });
  return plan;
}
