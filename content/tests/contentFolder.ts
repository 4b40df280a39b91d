import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import type { VocabRecord } from '@/domain/content/decks';
import { itemsOf } from '@/domain/content/readDeck';

import { buildDecks } from '../tool/build';
import { compile } from '../tool/compile';
import { describeFault } from '../tool/faults';

export const WORDS = 'sources/n5-vocab/01.tsv';
export const HEADER = ['word', 'reading', 'meaning', 'labels', 'example', 'translation', 'hint'];

const cells = (row: string) => row.split('|');
export const EAT = cells(
  '食べる|たべる|to eat|ichidan-verb transitive|パン を *食[た]べます*。|I eat bread.',
);
export const COFFEE = cells(
  'コーヒー|コーヒー|coffee|noun|はい、 *コーヒー* です。|Yes, it is "coffee"; enjoy.',
);
export const OPEN = cells(
  '開く|あく|to open|godan-verb intransitive|ドア が *開[あ]いた*。|The door opened.',
);
export const OPEN_IT = cells(
  '開ける|あける|to open (something)|ichidan-verb transitive|窓[まど] を *開[あ]けた*。|I opened the window.',
);

export const tsv = (...rows: string[][]) => rows.map((row) => `${row.join('\t')}\n`).join('');

/** Rows whose cells are parted by |. */
export const sheet = (...rows: string[]) => tsv(...rows.map(cells));

/** `row` with the cells of some columns replaced. */
export const edited = (row: string[], changes: Record<string, string>) =>
  HEADER.map((column, index) => changes[column] ?? row[index] ?? '');

const roots: string[] = [];
afterAll(() => roots.forEach((root) => rmSync(root, { recursive: true })));

/** A throwaway content folder that holds `files`. */
export function contentFolder(files: Record<string, string | Buffer>) {
  const root = mkdtempSync(join(tmpdir(), 'decks-'));
  roots.push(root);
  const [dir, out] = [join(root, 'content'), join(root, 'out')];
  const folder = {
    dir,
    out,
    read: (file: string) => readFileSync(join(dir, file), 'utf8'),
    write(file: string, text: string | Buffer) {
      mkdirSync(dirname(join(dir, file)), { recursive: true });
      writeFileSync(join(dir, file), text);
    },
    edit: (file: string, change: (text: string) => string): void =>
      folder.write(file, change(folder.read(file))),
    faults: () => compile(dir).faults.map(describeFault),
    build: () => buildDecks(dir, out),
    words: (): VocabRecord[] =>
      folder.build().flatMap((deck) => (deck.kind === 'vocab' ? deck.items : [])),
    items: () => folder.build().flatMap(itemsOf),
    /** The text of every source, the manifest and every deck file. */
    snapshot: () =>
      readdirSync(root, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => [name, readFileSync(join(parentPath, name), 'utf8')]),
  };
  for (const [file, text] of Object.entries(files)) folder.write(file, text);
  return folder;
}

export const wordFolder = (...rows: string[][]) => contentFolder({ [WORDS]: tsv(HEADER, ...rows) });

export const withoutRow = (word: string) => (text: string) =>
  text.replace(new RegExp(`^.*${word}\t.*\n`, 'm'), '');
