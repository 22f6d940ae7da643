import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import selfsigned from 'selfsigned';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const CLOSE_TIMEOUT_MS = 100;
const IP_ADDRESS_NAME_TYPE = 7;

function generateCertificate() {
  return selfsigned.generate([{ name: 'commonName', value: 'Ascent mail stand-in' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }] }],
  });
}

/**
 * Starts an SMTP server on loopback that hands `{ to, subject, text }` to `onMessage` and delivers nothing.
 * Its certificate is written into `directory`; `env` holds the variables that point a server at it.
 */
export async function startMailServer(directory, onMessage) {
  const { cert, private: key } = await generateCertificate();
  const certificateFile = path.join(directory, 'mail-certificate.pem');
  await writeFile(certificateFile, cert);
  const server = new SMTPServer({
    cert,
    key,
    disabledCommands: ['AUTH'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      onMessage({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
      done();
    },
  });
  server.on('error', (error) => console.error(`Mail stand-in: ${error.message}`));
  const listener = server.listen(0, HOST);
  await once(listener, 'listening');
  return {
    env: {
      SMTP_URL: `smtp://${HOST}:${listener.address().port}`,
      SMTP_CA_FILE: certificateFile,
      MAIL_FROM: 'Ascent <ascent@example.com>',
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
