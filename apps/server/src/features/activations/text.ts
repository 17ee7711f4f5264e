import type { Language } from '@ronde/rules';

interface Codes {
  employeeCode: string;
  code: string;
  url: string;
}

export const activationSms: Record<Language, (codes: Codes) => string> = {
  en: ({ employeeCode, code, url }) =>
    `Ronde: employee code ${employeeCode}, activation code ${code}. Choose your password: ${url}`,
  fr: ({ employeeCode, code, url }) =>
    `Ronde : code d'employé ${employeeCode}, code d'activation ${code}. Choisissez votre mot de passe : ${url}`,
};

const english = {
  howTo:
    'Point your phone’s camera at the square, then choose a password. Or open Ronde and tap “I have an activation code”. Keep this slip, to sign in again.',
  code: 'Activation code',
  employeeCode: 'Employee code',
  organisation: 'Organisation',
  server: 'Server address',
  until: 'Works once, before',
};

export const slipText: Record<Language, typeof english> = {
  en: english,
  fr: {
    howTo:
      'Visez le carré avec votre caméra, puis choisissez un mot de passe. Ou ouvrez Ronde et touchez « J’ai un code d’activation ». Gardez ce coupon pour vous reconnecter.',
    code: 'Code d’activation',
    employeeCode: 'Code d’employé',
    organisation: 'Organisation',
    server: 'Adresse du serveur',
    until: 'Valide une fois, avant le',
  },
};
