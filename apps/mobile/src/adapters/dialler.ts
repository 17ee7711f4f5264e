import { Linking } from 'react-native';
import type { Dialler } from '../ports/dialler';

export function createDialler(): Dialler {
  return {
    async dial(number) {
      await Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
    },
  };
}
