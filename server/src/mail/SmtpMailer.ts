import type { Language } from '@retail/common/api';
import { createTransport, type Transporter } from 'nodemailer';
import { LOGIN_CODE_LIFETIME_MINUTES } from '../accounts/loginCodes';
import type { Mailer } from '../dependencies';

const SMTP_TIMEOUT_MS = 10_000;

const TEXTS = {
  ar: {
    subject: 'رمز الدخول لتفعيل التطبيق',
    introduction: 'رمز الدخول الخاص بك:',
    securityNote: `الرمز صالح لمدة ${LOGIN_CODE_LIFETIME_MINUTES} دقائق. لا تعطه لأحد، وإن لم تطلبه فتجاهل هذه الرسالة.`,
  },
  en: {
    subject: 'Your sign-in code',
    introduction: 'Your sign-in code is:',
    securityNote: `It works for ${LOGIN_CODE_LIFETIME_MINUTES} minutes. Do not share it. If you did not ask for it, ignore this message.`,
  },
};

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor({ smtpUrl, from }: { smtpUrl: string; from: string }) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from },
    );
  }

  async sendLoginCode({ email, code, language }: { email: string; code: string; language: Language }): Promise<void> {
    const { subject, introduction, securityNote } = TEXTS[language];
    await this.transporter.sendMail({ to: email, subject, text: [introduction, code, securityNote].join('\n\n') });
  }
}
