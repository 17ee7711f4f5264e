import 'react-native-get-random-values';
import { v7 } from 'uuid';

/** Ids that sort by time are the quickest for the server to index. */
export function newId(): string {
  return v7();
}
