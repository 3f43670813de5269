import { escape } from 'es-toolkit';
import { type Loopback, serveOnLoopback } from './loopback.ts';
import type { Mailbox, ReceivedMail } from './mailbox.ts';

const row = ({ at, to, subject }: ReceivedMail): string =>
  `<tr><td>${at.toLocaleTimeString()}<td>${escape(to)}<td><b>${escape(subject)}</b>`;

const page = (messages: ReceivedMail[]): string => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<meta http-equiv="refresh" content="5">
<title>Pleat mailbox</title>
<style>body { font: 16px system-ui; margin: 2rem } td { padding: 0.5rem 1.5rem 0.5rem 0 }</style>
<h1>Pleat mailbox</h1>
${messages.length > 0 ? `<table>${messages.toReversed().map(row).join('')}</table>` : '<p>Ask for a sign-in code in the app, and it appears here.'}`;

export const serveMailPage = (mailbox: Mailbox): Promise<Loopback> =>
  serveOnLoopback((_request, response) => {
    response.setHeader('content-type', 'text/html; charset=utf-8').end(page(mailbox.messages));
  });
