import { getRandomValues, randomUUID } from 'expo-crypto';

export const random = {
  createUuid: () => randomUUID(),
  getRandomBytes: (count) => getRandomValues(new Uint8Array(count)),
};
