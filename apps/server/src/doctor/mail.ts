import { smtpTransport } from '../runtime/mailer';
import type { Settings } from '../runtime/settings';
import { failed, type Finding, passed, reasonOf, rootCauseOf, warned } from './finding';

const REMEDIES: Record<string, string> = {
  EAUTH: 'Check the user and password in SMTP_URL. Write @ as %40, / as %2F and # as %23 in them.',
  EENVELOPE:
    'Set MAIL_FROM to an address that your mail provider lets you send from, and check the recipient.',
};
const CONNECTING =
  'Check SMTP_URL: smtps:// for port 465, smtp:// for 587. Many hosts block mail ports until you ask them.';

export async function checkMail(settings: Settings, mailTo?: string): Promise<Finding[]> {
  const transport = smtpTransport(settings);
  if (!transport) {
    const report = settings.PUBLIC_URL ? failed : warned;
    return [
      report(
        'No mail is sent: sign-in codes are printed in the server’s log.',
        'Set SMTP_URL and MAIL_FROM.',
      ),
    ];
  }
  try {
    await transport.verify();
    if (!mailTo) return [passed('The mail server lets us in. Add --mail-to <address> to send a test.')];
    await transport.sendMail({ to: mailTo, subject: 'Test from Car Convoy Social', text: 'Mail works.' });
    return [passed(`A test was sent to ${mailTo}. See that it is not taken for spam.`)];
  } catch (error) {
    return [failed(reasonOf(error), REMEDIES[rootCauseOf(error).code ?? ''] ?? CONNECTING)];
  }
}
