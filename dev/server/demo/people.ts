import { createApi, type Api } from '@ronde/client';
import type { Invite, SignedIn } from '@ronde/contract';
import { foundOrganisation } from '@ronde/server';
import {
  DEMO_COMPANY,
  DEMO_PASSWORD as password,
  DEMO_PEOPLE,
  EMPTY_COMPANY,
  type DemoPerson,
} from '../demo-people';
import type { DevServer } from '../dev-server';
import type { Actor, Demo } from './demo';

function apiOf({ url }: DevServer, token?: string): Api {
  return createApi({ serverUrl: url, fetch, token });
}

/** Each has seen the privacy notice, so that Start shift takes one tap. */
async function toActor(server: DevServer, { token }: SignedIn): Promise<Actor> {
  const api = apiOf(server, token);
  return { ...(await api.markNoticeSeen({ body: {} })), token, api };
}

async function accept(server: DevServer, { inviteUrl }: Invite): Promise<Actor> {
  const token = new URL(inviteUrl).searchParams.get('token') ?? '';
  return toActor(server, await apiOf(server).acceptInvite({ body: { token, password } }));
}

async function hire(
  server: DevServer,
  { api }: Actor,
  { email, ...person }: DemoPerson,
): Promise<Actor> {
  if (email) return accept(server, await api.invite({ body: { ...person, email } }));

  const { id, employeeCode } = await api.createUser({ body: person });
  const { items } = await api.issueActivationCodes({ body: { userIds: [id] } });
  const body = {
    organisation: DEMO_COMPANY.slug,
    employeeCode,
    code: items[0]?.code ?? '',
    password,
  };
  return toActor(server, await apiOf(server).activate({ body }));
}

export async function foundEmptyCompany(server: DevServer): Promise<Actor> {
  return accept(server, await foundOrganisation(server.ctx, EMPTY_COMPANY));
}

/** Founds the demo company. Each person joins as they really would: by mailed link, or by code. */
export async function hirePeople(server: DevServer): Promise<Demo['people']> {
  const { helene: founder, ...staff } = DEMO_PEOPLE;
  const admin = { ...founder, email: founder.email ?? '' };
  const helene = await accept(
    server,
    await foundOrganisation(server.ctx, { ...DEMO_COMPANY, admin }),
  );
  const hired = await Promise.all(
    Object.entries(staff).map(async ([key, person]) => [key, await hire(server, helene, person)]),
  );
  return { helene, ...Object.fromEntries(hired) } as Demo['people'];
}

/** For a demo that an earlier run made. Whoever can no longer sign in as they did is left out. */
export async function signInAgain(server: DevServer, people: DemoPerson[]): Promise<Actor[]> {
  const attempts = await Promise.allSettled(
    people.map(({ employeeCode }) =>
      apiOf(server).login({ body: { organisation: DEMO_COMPANY.slug, employeeCode, password } }),
    ),
  );
  const signedIn = attempts.filter((attempt) => attempt.status === 'fulfilled');
  return Promise.all(signedIn.map(({ value }) => toActor(server, value)));
}
