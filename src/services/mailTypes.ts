export interface MailMessage {
  subject: string;
  body: string;
  attachment: { name: string; text: string };
}

export interface Mail {
  /** Opens the mail composer. The system does not reliably report whether the user sent it. */
  compose(message: MailMessage): Promise<'opened' | 'noAccount'>;
}
