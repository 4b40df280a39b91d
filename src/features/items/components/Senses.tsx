import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import type { Example as ExampleSentence, TaughtItem } from '@/domain/content/items';
import { strings } from '@/strings';

import { Example } from './Example';
import { Meaning } from './Meaning';

export interface ReadingOptions {
  showsRomaji: boolean;
  /** Of the examples. The word's own reading is part of the answer. */
  showsFurigana?: boolean;
}

interface Props extends ReadingOptions {
  item: TaughtItem;
  examples: readonly ExampleSentence[];
  /** Names a sense only where the word's labels do not all hold for each of its senses. */
  brief?: boolean;
}

const labelsDiffer = ({ examples }: TaughtItem): boolean =>
  new Set(examples.map(({ sense }) => sense && [...sense.partOfSpeech].sort().join())).size > 1;

/** Examples of an item, each under the sense that it shows. */
export function Senses({ item, examples, brief, ...options }: Props) {
  const showsLabels = labelsDiffer(item);
  return examples.map((example) => {
    const { sense, ruby } = example;
    return (
      <View key={ruby} className="gap-1 border-t border-border pt-2">
        {sense && (showsLabels || !brief) && (
          <View className="flex-row gap-2 pt-1">
            <Copy variant="strong" tone="muted">
              {item.examples.indexOf(example) + 1}
            </Copy>
            <View className="flex-1">
              <Meaning variant="strong" text={sense.meaning} />
              {showsLabels && (
                <Copy variant="caption" tone="muted">
                  {sense.partOfSpeech.map((label) => strings.partsOfSpeech[label].name).join(' · ')}
                </Copy>
              )}
            </View>
          </View>
        )}
        <Example example={example} ownerId={item.id} {...options} />
      </View>
    );
  });
}
