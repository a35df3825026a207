import { t } from '@convoy/words';
import { createTransport, type Transporter } from 'nodemailer';
import { invalid, type Refusal, unavailable } from './errors';
import type { Log } from './log';
import type { Settings } from './settings';

const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to} (set SMTP_URL to send it)\n${subject}\n${text}\n`);
  },
};

interface SmtpFailure {
  command?: string;
  responseCode?: number;
}

/** A reply in the 500s is final, so trying again would not help. */
function explain({ command, responseCode = 0 }: SmtpFailure): Refusal {
  if (responseCode < 500) return unavailable(t('The email could not be sent. Try again in a few minutes.'));
  return command === 'RCPT TO'
    ? invalid(t('The mail server refused that address. Check how it is spelled.'), 'email')
    : unavailable(t('Email is not working here. Tell whoever runs this server.'));
}

/** Null where no mail server is set. */
export function smtpTransport({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Transporter | null {
  if (!SMTP_URL) return null;
  const from =
    MAIL_FROM ?? `Car Convoy Social <no-reply@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}>`;
  const connection = {
    url: SMTP_URL,
    // Otherwise anyone on the path could strip STARTTLS from the greeting, and be sent the password.
    requireTLS: new URL(SMTP_URL).username !== '',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  return createTransport(connection, { from });
}

export function createMailer(settings: Settings, log: Log): Mailer {
  const transport = smtpTransport(settings);
  if (!transport) return terminalMailer;
  return {
    async send(mail) {
      try {
        await transport.sendMail(mail);
      } catch (err) {
        log.error({ err }, 'mail could not be sent');
        throw explain(err as SmtpFailure);
      }
    },
  };
}
