import type { Language } from '@ronde/rules';
import type { NotificationText } from '../notifications/service';

export const directMessageText: Record<Language, (sender: string) => NotificationText> = {
  en: (sender) => ({ title: 'New message', body: `${sender} wrote to you.` }),
  fr: (sender) => ({ title: 'Nouveau message', body: `${sender} vous a écrit.` }),
};
