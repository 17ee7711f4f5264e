import type { Language } from '@ronde/rules';
import type { Mail } from '../../ports/mailer';

export const resetMail: Record<Language, (name: string, url: string) => Omit<Mail, 'to'>> = {
  en: (name, url) => ({
    subject: 'Choose a new password for Ronde',
    text: `Hello ${name},\n\nOpen this link to choose a new password:\n\n${url}\n\nThe link works once, within an hour. If you did not ask for it, do nothing: your password stays as it is.`,
  }),
  fr: (name, url) => ({
    subject: 'Choisissez un nouveau mot de passe pour Ronde',
    text: `Bonjour ${name},\n\nOuvrez ce lien pour choisir un nouveau mot de passe :\n\n${url}\n\nCe lien ne sert qu’une fois et expire dans une heure. Si vous ne l’avez pas demandé, ne faites rien : votre mot de passe reste le même.`,
  }),
};
