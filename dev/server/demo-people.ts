import type { Language, Role } from '@ronde/rules';

export const DEMO_PASSWORD = 'night-shift';

export const DEMO_COMPANY = {
  name: 'Entretien Boréal',
  slug: 'entretien-boreal',
  timezone: 'America/Toronto',
};

export const EMPTY_COMPANY = {
  name: 'Lakeshore Janitorial',
  timezone: 'America/Toronto',
  admin: { displayName: 'Jordan Whitfield', email: 'new@example.com', language: 'en' },
} as const;

export interface DemoPerson {
  displayName: string;
  role: Role;
  language: Language;
  employeeCode: string;
  email?: string;
  phone?: string;
}

function person(
  role: Role,
  displayName: string,
  language: Language,
  number: number,
  mailbox?: string,
): DemoPerson {
  return {
    role,
    displayName,
    language,
    employeeCode: `BOR${number}`,
    email: mailbox && `${mailbox}@example.com`,
    // 555-0100 to 555-0199 are kept for fiction.
    phone: `+15145550${number}`,
  };
}

/** Everyone here is invented. */
export const DEMO_PEOPLE = {
  helene: person('admin', 'Hélène Marchand', 'en', 100, 'admin'),
  marcus: person('supervisor', 'Marcus Okafor', 'en', 101, 'supervisor'),
  josee: person('supervisor', 'Josée Tremblay', 'fr', 102, 'josee'),
  rosa: person('employee', 'Rosa Quispe', 'en', 110, 'cleaner'),
  amadou: person('employee', 'Amadou Diallo', 'fr', 111, 'amadou'),
  marisol: person('employee', 'Marisol Reyes', 'en', 112, 'marisol'),
  linh: person('employee', 'Linh Nguyen', 'en', 113),
  fabienne: person('employee', 'Fabienne Jean-Baptiste', 'fr', 114),
  karim: person('employee', 'Karim Benali', 'fr', 115, 'karim'),
  oksana: person('employee', 'Oksana Kovalenko', 'en', 116, 'oksana'),
  harpreet: person('employee', 'Harpreet Gill', 'en', 117, 'harpreet'),
  joao: person('employee', 'João Medeiros', 'en', 118),
  rejean: person('employee', 'Réjean Bouchard', 'fr', 119),
  selam: person('employee', 'Selam Tesfaye', 'en', 120, 'selam'),
  danilo: person('employee', 'Danilo Santos', 'en', 121, 'danilo'),
};

interface DemoSignIn {
  description: string;
  name: { email: string } | { organisation: string; employeeCode: string };
}

function signInOf(description: string, { email, employeeCode }: DemoPerson): DemoSignIn {
  return {
    description,
    name: email ? { email } : { organisation: DEMO_COMPANY.slug, employeeCode },
  };
}

export const DEMO_SIGN_INS: DemoSignIn[] = [
  signInOf('Cleaner', DEMO_PEOPLE.rosa),
  signInOf('Cleaner, in French', DEMO_PEOPLE.amadou),
  signInOf('Cleaner without e-mail', DEMO_PEOPLE.linh),
  signInOf('Supervisor', DEMO_PEOPLE.marcus),
  signInOf('Administrator', DEMO_PEOPLE.helene),
  { description: 'Admin of an empty company', name: { email: EMPTY_COMPANY.admin.email } },
];
