import { useState } from 'react';

import { strings } from '@/strings';

import type { DateFieldProps } from './DateField';
import { Problem } from './Notice';
import { Row } from './Row';

const { common, when } = strings;

export function DateField({ label, value, first, last, onChange }: DateFieldProps) {
  // The browser reports each digit of a year as it is typed, and those dates must not be saved.
  const [typed, setTyped] = useState<string | null>(null);
  const isAllowed = (date: string): boolean =>
    date.length === last.length && date >= first && date <= last;
  return (
    <>
      <Row label={label}>
        <input
          type="date"
          aria-label={label}
          min={first}
          max={last}
          value={typed ?? value ?? ''}
          onChange={({ target }) => {
            setTyped(target.value);
            if (isAllowed(target.value)) onChange(target.value);
          }}
          onBlur={() => setTyped(null)}
          className="min-h-11 rounded-xl border border-border bg-background px-2 font-sans text-[1rem] text-text"
        />
      </Row>
      {typed && !isAllowed(typed) ? (
        <Problem message={common.dateBetween(when.isoDate(first), when.isoDate(last))} />
      ) : null}
    </>
  );
}
