import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on a free loopback port that records parsed `messages`.
 * `rejections` maps a recipient address to the SMTP reply code that refuses it.
 */
export async function startSmtpServer({ onMessage } = {}) {
  const messages = [];
  const rejections = new Map();
  const arrivals = new EventEmitter();

  function recordMessage(message) {
    messages.push(message);
    onMessage?.(message);
    arrivals.emit('message');
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, session, callback) {
      const responseCode = rejections.get(address);
      callback(responseCode && Object.assign(new Error('Recipient refused'), { responseCode }));
    },
    // Parsing fails when the client disconnects in mid-message, as a killed server does.
    onData: (stream, session, callback) =>
      simpleParser(stream).then(recordMessage).then(callback, callback),
  });
  smtpServer.on('error', (error) => console.warn(`SMTP client connection failed: ${error.code}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  const sockets = new Set();
  listener.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}?requireTLS=false`,
    messages,
    rejections,
    async waitForMessageCount(messageCount, { signal } = {}) {
      while (messages.length < messageCount) await once(arrivals, 'message', { signal });
    },
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
