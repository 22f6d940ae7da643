import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const CLOSE_TIMEOUT_MS = 100;

/** Starts an SMTP server on loopback that hands `{ to, subject, text }` to `onMessage` and delivers nothing. */
export async function startMailServer(onMessage) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      onMessage({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
      done();
    },
  });
  server.on('error', (error) => console.error(`Mail stand-in: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`, MAIL_FROM: 'ascent@example.com' },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
