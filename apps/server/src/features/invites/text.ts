import type { Language } from '@ronde/rules';
import type { Mail } from '../../ports/mailer';

interface Invitation {
  name: string;
  organisation: string;
  url: string;
  days: number;
}

export const inviteMail: Record<Language, (invitation: Invitation) => Omit<Mail, 'to'>> = {
  en: ({ name, organisation, url, days }) => ({
    subject: `Join ${organisation} on Ronde`,
    text: `Hello ${name},\n\n${organisation} has made you an account on Ronde. Open this link to choose your password:\n\n${url}\n\nThe link works once, within ${days} days.`,
  }),
  fr: ({ name, organisation, url, days }) => ({
    subject: `Rejoignez ${organisation} sur Ronde`,
    text: `Bonjour ${name},\n\n${organisation} vous a créé un compte sur Ronde. Ouvrez ce lien pour choisir votre mot de passe :\n\n${url}\n\nCe lien ne sert qu’une fois et expire dans ${days} jours.`,
  }),
};
