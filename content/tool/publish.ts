import { compareDecks, describeChanges } from './changes';
import { unbuiltFaults } from './check';
import { compile } from './compile';
import type { EditorApi } from './editorApi';
import { Refusal, refuseIfAny } from './faults';

export interface PublishOptions {
  allowRemovals: boolean;
  dryRun: boolean;
  print: (text: string) => void;
}

/** Sends every deck that differs from the server's, in one request. */
export async function publishDecks(
  contentDir: string,
  api: EditorApi,
  { allowRemovals, dryRun, print }: PublishOptions,
): Promise<void> {
  // Compiled afresh, so that a stale deck file can never be what gets published.
  const compilation = compile(contentDir);
  refuseIfAny(compilation.faults);
  refuseIfAny(unbuiltFaults(compilation));

  const changes = compareDecks(await api.publishedDecks(), compilation.decks);
  if (!changes.length) return print('The server already has these decks.');
  print(changes.map(describeChanges).join('\n'));

  const overtaken = changes.find(
    ({ deck, publishedVersion = 0 }) => deck.version <= publishedVersion,
  );
  if (overtaken) {
    throw new Refusal(
      `Nothing was published: the server has ${overtaken.deck.id} v${overtaken.publishedVersion}, and a published version never changes. Make your edits on the latest sources and manifest, and build again.`,
    );
  }
  if (dryRun) return print('Dry run: nothing was published.');
  if (!allowRemovals && changes.some(({ removed }) => removed.length)) {
    throw new Refusal('Nothing was published: removing items needs --allow-removals.');
  }
  const decks = changes.map(({ deck }) => deck);
  await api.publish(decks, allowRemovals);
  print(`Published ${decks.map(({ id }) => id).join(', ')}.`);
}
