import { Inject, Injectable, Logger } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';

export interface MailContent {
  subject: string;
  text: string;
}

@Injectable()
export class Mailer {
  private readonly logger = new Logger(Mailer.name);
  private readonly transport;

  constructor(@Inject(CONFIG) config: Config) {
    this.transport = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: config.SMTP_TIMEOUT_MS,
        greetingTimeout: config.SMTP_TIMEOUT_MS,
        socketTimeout: config.SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  /** Resolves once the SMTP server has accepted the message, and throws `mail_failed` otherwise. */
  async sendMail(recipient: string, content: MailContent): Promise<void> {
    try {
      await this.transport.sendMail({ ...content, to: recipient });
    } catch (error) {
      // The message is omitted, because an SMTP reply can quote the recipient.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      this.logger.error(`SMTP delivery failed with code ${code} and reply ${responseCode}.`);
      throw new ApiError('mail_failed', 'The SMTP server did not accept the message.');
    }
  }
}
