import { useState } from 'react';

import { Copy } from '@/components/Copy';
import { Pressable, View } from '@/components/primitives';
import { groupBy } from '@/domain/collections';
import {
  formationOf,
  type FormationRow,
  splitStructure,
  type StructureTerm,
} from '@/domain/japanese/structureTerms';
import { strings } from '@/strings';

import { Explanation } from './Explanation';

const text = strings.item;

/** A word and what it becomes, each whole on its line. */
function Change({ word, results }: Pick<FormationRow, 'word' | 'results'>) {
  const parts = results.map(({ written, reading }, index) => {
    // 来る changes its sound behind its kanji.
    const isSoundHidden = written[0] !== reading[0] && word.reading[0] !== reading[0];
    const form = isSoundHidden ? `${written}（${reading}）` : written;
    if (index < results.length - 1) return `${form}、`;
    return results.length > 1 || written === word.written ? form : `${word.written} → ${form}`;
  });
  return (
    <View className="shrink flex-row flex-wrap">
      {parts.map((part) => (
        <Copy key={part} japanese variant="secondary">
          {part}
        </Copy>
      ))}
    </View>
  );
}

function Formation({ term }: { term: StructureTerm }) {
  return (
    <Explanation text={strings.structureTerms[term]}>
      {[...groupBy(formationOf(term), ({ label }) => label)].map(([label, rows]) => (
        <View key={label} className="gap-1">
          <Copy variant="label">{strings.partsOfSpeech[label].name}</Copy>
          {rows.map(({ rule, ...row }) => (
            <View key={row.word.written} className="flex-row flex-wrap justify-between gap-x-3">
              {rule ? (
                <Copy japanese variant="secondary" tone="muted">
                  {text.rule(rule.from, rule.to)}
                </Copy>
              ) : (
                rows[0]?.rule && (
                  <Copy variant="secondary" tone="muted">
                    {text.exception}
                  </Copy>
                )
              )}
              <Change word={row.word} results={row.results} />
            </View>
          ))}
        </View>
      ))}
    </Explanation>
  );
}

/** What a pattern attaches to. Tapping the name of a form shows how it is made. */
export function Structure({ structure }: { structure: string }) {
  const [open, setOpen] = useState<StructureTerm | null>(null);
  return (
    <>
      <View className="gap-1 rounded-xl bg-primary-tint px-3 py-2">
        {structure.split('; ').map((line, lineIndex) => (
          <View key={lineIndex} className="flex-row flex-wrap items-center justify-center">
            {splitStructure(line).flatMap(({ text: part, term }, index) =>
              term ? (
                <Pressable
                  key={index}
                  role="button"
                  aria-expanded={term === open}
                  accessibilityHint={text.explainsTerm}
                  onPress={() => setOpen(term === open ? null : term)}
                  className="z-10 -my-2 min-h-11 max-w-full justify-center active:opacity-60"
                >
                  <Copy variant="strong" tone="primary" className="underline">
                    {part}
                  </Copy>
                </Pressable>
              ) : (
                // Word by word, so that the text flows around the terms and breaks at spaces.
                part.match(/\S+ *| +/g)?.map((word, at) => (
                  <Copy key={`${index} ${at}`} japanese={/[^ -~]/.test(word)}>
                    {word}
                  </Copy>
                ))
              ),
            )}
          </View>
        ))}
      </View>
      {open && <Formation term={open} />}
    </>
  );
}
