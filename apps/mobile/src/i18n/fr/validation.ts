import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: 'Ce champ est obligatoire.',
  invalid: 'Cette valeur n’est pas valide.',
  email: 'Entrez une adresse courriel, comme nom@exemple.com.',
  url: 'Entrez une adresse qui commence par https://',
  time: 'Entrez une heure, comme 22:00.',
  number: 'Entrez un nombre.',
  wholeNumber: 'Entrez un nombre entier.',
  tooShort: 'Entrez au moins {{limit}} caractères.',
  tooLong: 'Entrez au plus {{limit}} caractères.',
  tooLow: 'Entrez {{limit}} ou plus.',
  notAbove: 'Entrez plus de {{limit}}.',
  tooHigh: 'Entrez {{limit}} ou moins.',
  tooFew: 'Choisissez-en au moins {{limit}}.',
  tooMany: 'Choisissez-en au plus {{limit}}.',
};
