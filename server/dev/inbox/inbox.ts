import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const PAGE = readFileSync(new URL('./inbox.html', import.meta.url));

export interface InboxMessage {
  to: string;
  text: string;
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

async function listen(server: Server, port: number): Promise<number> {
  await once(server.listen(port, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Starts an SMTP server that keeps mail in memory, and a page on `httpPort` to read it. */
export async function startInbox(httpPort: number) {
  /** Newest first. */
  const messages: InboxMessage[] = [];
  let isRejecting = false;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(isRejecting ? new Error('The inbox is set to reject mail.') : undefined),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        messages.unshift(...envelope.rcptTo.map(({ address }) => ({ to: address, text })));
        callback();
      }, callback);
    },
  });
  const httpServer = createServer((request, response) => {
    const isList = request.url === '/messages';
    response.setHeader('content-type', isList ? 'application/json' : 'text/html; charset=utf-8');
    response.end(isList ? JSON.stringify(messages) : PAGE);
  });

  return {
    url: `http://${HOST}:${await listen(httpServer, httpPort)}`,
    smtpUrl: `smtp://${HOST}:${await listen(smtpServer.server, 0)}`,
    messages,
    /** Returns the sign-in code of the newest message to `email`. */
    findCode: (email: string) => messages.find(({ to }) => to === email)?.text.match(/\d{6}/)?.[0],
    setRejecting(value: boolean): void {
      isRejecting = value;
    },
    async stop(): Promise<void> {
      httpServer.close();
      httpServer.closeAllConnections();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
