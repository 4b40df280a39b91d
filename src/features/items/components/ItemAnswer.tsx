import { Disclosure } from '@/components/Disclosure';
import { DrawnLater } from '@/components/DrawnLater';
import { View } from '@/components/primitives';
import { exampleInTurn, type Item, type TaughtItem } from '@/domain/content/items';
import { strings } from '@/strings';

import { AnswerHead } from './AnswerHead';
import { Comparisons } from './Comparisons';
import { KanaAids } from './KanaAids';
import { Labels } from './Labels';
import { type ReadingOptions, Senses } from './Senses';
import { Structure } from './Structure';
import { Usage } from './Usage';

interface Props<Shown = Item> extends ReadingOptions {
  item: Shown;
  /** Counts up as the item is answered, so that a pattern's examples take turns. */
  exampleTurn?: number;
  /** Every sense and example at once, as for a first meeting, and not behind a tap. */
  whole?: boolean;
  /** Leaves out the comparisons, for a caller that shows them in its own way. */
  withoutComparisons?: boolean;
  /** Sets them straight under the meaning, for a word that keeps being missed. */
  comparisonsFirst?: boolean;
}

function Lesson({
  item,
  exampleTurn = 0,
  whole,
  withoutComparisons,
  comparisonsFirst,
  ...options
}: Props<TaughtItem>) {
  const first = exampleInTurn(item, exampleTurn);
  const others = item.examples.filter((example) => example !== first);
  const comparisons = withoutComparisons || comparisonsFirst ? 0 : (item.compare?.length ?? 0);
  const usage = <Usage item={item} whole={whole} />;
  // A word's senses are numbered, so nothing comes between them.
  const isUsageLast = whole && item.kind === 'vocab' && others.length > 0;
  const depth = (others.length > 0 || comparisons > 0) && (
    <View className="gap-2">
      <Senses item={item} examples={others} {...options} />
      {isUsageLast && usage}
      {comparisons > 0 && <Comparisons item={item} />}
    </View>
  );
  return (
    <>
      <Labels item={item} />
      {comparisonsFirst && <Comparisons item={item} />}
      {item.kind === 'grammar' && <Structure structure={item.structure} />}
      <Senses item={item} examples={[first]} brief={!whole} {...options} />
      {!isUsageLast && usage}
      {depth &&
        (whole ? (
          <DrawnLater>{depth}</DrawnLater>
        ) : (
          <Disclosure label={strings.item.more(others.length, item.kind, comparisons)}>
            {depth}
          </Disclosure>
        ))}
    </>
  );
}

/** What a card teaches: its back in a round, and the top of its own screen. */
export function ItemAnswer({ item, ...options }: Props) {
  return (
    <View key={item.id} className="gap-2">
      <AnswerHead item={item} showsRomaji={options.showsRomaji} />
      {item.kind === 'kana' ? <KanaAids item={item} /> : <Lesson item={item} {...options} />}
    </View>
  );
}
