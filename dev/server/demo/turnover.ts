import type { DemoStep } from './demo';

/** Two people who have yet to join, one by mail and one by SMS, and one who has left. */
export const hireAndPart: DemoStep = async ({ people }) => {
  const { api } = people.helene;
  const role = 'employee';
  await api.invite({ body: { role, displayName: 'Noor Haddad', email: 'noor@example.com' } });

  const texted = await api.createUser({
    body: { role, displayName: 'Wilner Pierre', phone: '+15145550122', language: 'fr' },
  });
  await api.issueActivationCodes({ body: { userIds: [texted.id], bySms: true } });

  const { id } = await api.createUser({ body: { role, displayName: 'Tomasz Wójcik' } });
  await api.updateUser({ params: { id }, body: { active: false } });
};
