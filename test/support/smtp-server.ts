import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `mails` collects each parsed mail, with its envelope `recipients`. */
export async function startSmtpServer({ port = 0, refusedAddresses = [] } = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo({ address }, _session, callback) {
      callback(
        refusedAddresses.includes(address) ? Object.assign(new Error('No such mailbox'), { responseCode: 550 }) : null,
      );
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipients });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-session resets its connection.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const boundPort = listener.address().port;
  return {
    mails,
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
