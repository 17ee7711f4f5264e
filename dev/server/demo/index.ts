import { ApiError, createApi } from '@ronde/client';
import { DAY } from '@ronde/rules';
import { DEMO_PASSWORD, DEMO_PEOPLE, EMPTY_COMPANY } from '../demo-people';
import type { DevServer } from '../dev-server';
import { recallAlerts } from './alerts';
import { chatAmongStaff } from './chat';
import type { Actor, Demo, DemoStep } from './demo';
import { workNights } from './nights';
import { foundEmptyCompany, hirePeople, signInAgain } from './people';
import { runPayroll } from './payroll';
import { carryPhones } from './phones';
import { buildPlaces } from './places';
import { raiseTickets } from './tickets';
import { hireAndPart } from './turnover';

/** In order, once the people and the buildings exist. */
const steps: DemoStep[] = [raiseTickets, chatAmongStaff, workNights, runPayroll, recallAlerts];

/** Short of a session's lifetime, so that everyone is still signed in when the present comes. */
const COMPANY_AGE = 29 * DAY;

async function isSeeded({ url }: DevServer): Promise<boolean> {
  const body = { email: EMPTY_COMPANY.admin.email, password: DEMO_PASSWORD };
  try {
    await createApi({ serverUrl: url, fetch }).login({ body });
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/** Makes the demo companies through the real API, unless the database has them from an earlier run. */
export async function seedDemo(server: DevServer): Promise<Demo | undefined> {
  const now = server.clock.now();
  const aheadBy = now - Date.now();
  async function joinThePresent(people: Actor[]): Promise<void> {
    await carryPhones(server, people, now);
    server.clock.set(Date.now() + aheadBy);
    await server.jobs.settle();
  }

  if (await isSeeded(server)) {
    // Rosa's shifts belong to whoever is trying the demo.
    const { rosa, ...others } = DEMO_PEOPLE;
    await joinThePresent(await signInAgain(server, Object.values(others)));
    return undefined;
  }

  server.clock.set(now - COMPANY_AGE);
  const [newcomer, people] = await Promise.all([foundEmptyCompany(server), hirePeople(server)]);
  const { zone } = (await people.helene.api.getMe()).organisation;
  const demo = { server, now, zone, newcomer, people, buildings: await buildPlaces(people.helene) };
  for (const step of steps) await step(demo);

  await joinThePresent(Object.values(people));
  // The inbox opens on today's invitations, and not on a month of old mail.
  server.inbox.messages.length = 0;
  await hireAndPart(demo);
  return demo;
}
