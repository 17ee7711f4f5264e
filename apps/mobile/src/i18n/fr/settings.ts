import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  language: 'Langue',
  theme: 'Thème',
  themes: { system: 'Automatique', light: 'Clair', dark: 'Sombre' },
  account: 'Compte',
  changePassword: 'Changer de mot de passe',
  changePasswordHint: 'Votre session sera fermée sur vos autres appareils.',
  currentPassword: 'Mot de passe actuel',
  passwordChanged: 'Mot de passe changé',
  signOut: 'Se déconnecter',
  onShift: 'Terminer d’abord votre quart?',
  onShiftHint:
    'Votre quart est en cours. Après la déconnexion, ce téléphone ne veillera plus sur vous.',
  endAndSignOut: 'Terminer et se déconnecter',
};
