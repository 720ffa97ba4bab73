import { File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';

import type { Mail } from '../mailTypes';

/** Set at build time. Without it, the user fills in the recipient. */
const SUPPORT_ADDRESS = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;

export const deviceMail: Mail = {
  async compose({ subject, body, attachment }) {
    if (!(await MailComposer.isAvailableAsync())) return 'noAccount';
    // The mail app may read the file after the composer closes, so it stays in the cache.
    const file = new File(Paths.cache, attachment.name);
    file.create({ overwrite: true });
    file.write(attachment.text);
    await MailComposer.composeAsync({
      recipients: SUPPORT_ADDRESS ? [SUPPORT_ADDRESS] : [],
      subject,
      body,
      attachments: [file.uri],
    });
    return 'opened';
  },
};
