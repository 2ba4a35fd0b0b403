import * as Sms from 'expo-sms';

import { UserError } from '../domain/errors.js';

/** Opens the system's composer with `text` and no recipient. */
export async function composeSms(text) {
  if (!(await Sms.isAvailableAsync())) throw new UserError('This device cannot send text messages');
  await Sms.sendSMSAsync([], text);
}
