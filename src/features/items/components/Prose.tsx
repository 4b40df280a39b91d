import { Copy } from '@/components/Copy';

const JAPANESE_RUN = /([\u3000-\uffef]+)/;

/** English that quotes Japanese, which is marked as such so that it is drawn and read as such. */
export function Prose({ text, tone }: { text: string; tone?: 'muted' }) {
  return (
    <Copy variant="secondary" tone={tone} className="web:break-keep">
      {text.split(JAPANESE_RUN).map((run, index) =>
        index % 2 ? (
          <Copy key={index} japanese variant="secondary" tone={tone}>
            {run}
          </Copy>
        ) : (
          run
        ),
      )}
    </Copy>
  );
}
