import {hash} from 'node:crypto';
import {appendFileSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import type {Message, MessageStore} from './message';

const FOLDER = new URL('../../.cache/inbox/', import.meta.url);

const fileOf = (databaseUrl: string) =>
  new URL(`${hash('sha256', databaseUrl)}.jsonl`, FOLDER);

/**
 * The text of all that a database's servers have sent. They share one job queue,
 * so a code asked of one may be sent by another.
 */
export function journalOf(databaseUrl: string): MessageStore {
  const file = fileOf(databaseUrl);
  mkdirSync(FOLDER, {recursive: true});
  return {
    keep: ({channel, to, subject, text}) =>
      appendFileSync(file, `${JSON.stringify({channel, to, subject, text})}\n`),
    messages: () =>
      readFileSync(file, {encoding: 'utf8', flag: 'a+'})
        .split('\n')
        .slice(0, -1)
        .map((line): Message => ({...JSON.parse(line), attachments: []})),
  };
}

export function clearJournal(databaseUrl: string): void {
  rmSync(fileOf(databaseUrl), {force: true});
}
