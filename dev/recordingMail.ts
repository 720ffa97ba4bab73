import type { Mail, MailMessage } from '@services/mailTypes';

interface RecordingMail extends Mail {
  hasAccount: boolean;
  messages: MailMessage[];
}

/** Stands in for the mail composer, and keeps each message that it is given. */
export function createRecordingMail({ hasAccount } = { hasAccount: true }): RecordingMail {
  return {
    hasAccount,
    messages: [],
    async compose(message) {
      if (!this.hasAccount) return 'noAccount';
      this.messages.push(message);
      return 'opened';
    },
  };
}
