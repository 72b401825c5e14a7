import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on loopback. It keeps mail in `messages`, in the memory
 * mailer's shape, and refuses every recipient while `isRefusing` is set.
 */
export async function startSmtpServer() {
  const inbox = { messages: [], isRefusing: false };
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (address, session, done) =>
      done(inbox.isRefusing ? new Error('Mailbox unavailable') : null),
    onData(stream, session, done) {
      simpleParser(stream).then(({ from, to, subject, text, html }) => {
        inbox.messages.push({
          from: from.value[0],
          to: to.value[0],
          subject,
          text,
          html,
        });
        done();
      }, done);
    },
  });
  // A client that is killed resets its connection, which isn't a failure here.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  });
}
