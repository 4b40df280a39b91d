import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

import type { DeckFile } from '@/domain/content/decks';

import { buildDecks } from './build';
import { checkDecks } from './check';
import { compile } from './compile';
import { connectEditorApi } from './editorApi';
import { Refusal, refuseIfAny } from './faults';
import { publishDecks } from './publish';
import { describeCoverage, describeOpenWords } from './wordByWord/report';

interface Options {
  content: string;
  out: string;
  server: string;
  allowRemovals: boolean;
  dryRun: boolean;
}

function printDecks(decks: readonly DeckFile[]): void {
  for (const { id, version, items } of decks) {
    console.log(`${id.padEnd(10)} v${version}  ${items.length} items`);
  }
}

function parseAddress(address: string): string {
  if (z.url({ protocol: /^https?$/ }).safeParse(address).success) return address;
  throw new InvalidArgumentError('Give an address that starts with https:// or http://.');
}

const content = new Option('--content <dir>', 'folder of the sources and manifest').default(
  'content',
);
const program = new Command('decks').description('Checks, builds and publishes the decks.');

program
  .command('check')
  .description('name the file, row and cause of each fault')
  .addOption(content)
  .action((options: Options) => {
    const compilation = compile(options.content);
    printDecks(checkDecks(compilation));
    console.log(describeCoverage(compilation.examples));
  });

program
  .command('build')
  .description('give new rows their ids, and write the deck files')
  .addOption(content)
  .option('--out <dir>', 'folder for the deck files', 'dist/decks')
  .action((options: Options) => printDecks(buildDecks(options.content, options.out)));

program
  .command('words')
  .description('list the words of examples that have no gloss, or are spelt unlike their cards')
  .addOption(content)
  .action((options: Options) => {
    const { faults, examples } = compile(options.content);
    refuseIfAny(faults);
    console.log([...describeOpenWords(examples), describeCoverage(examples)].join('\n'));
  });

program
  .command('publish')
  .description('send changed decks to a server, with the token in EDITOR_TOKEN')
  .addOption(content)
  .requiredOption('--server <url>', "the server's address", parseAddress)
  .option('--allow-removals', 'publish even if items are removed', false)
  .option('--dry-run', 'only show what would change', false)
  .action(async ({ content, server, allowRemovals, dryRun }: Options) => {
    const token = process.env.EDITOR_TOKEN;
    if (!token) throw new Refusal("Set EDITOR_TOKEN to the server's editor token.");
    const api = connectEditorApi(server, token);
    await publishDecks(content, api, { allowRemovals, dryRun, print: console.log });
  });

program.parseAsync().catch((error: unknown) => {
  // A system error, such as a file that a spreadsheet has locked, explains itself.
  const isExpected = error instanceof Refusal || (error instanceof Error && 'syscall' in error);
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
});
