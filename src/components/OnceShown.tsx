import { useEffect } from 'react';

import { DrawnLater } from './DrawnLater';

interface Props {
  /** Runs again whenever its identity changes. */
  run(): unknown;
}

function OnMount({ run }: Props) {
  useEffect(() => void run(), [run]);
  return null;
}

/** Starts work once the screen around it has been drawn, so that the work never delays it. */
export function OnceShown({ run }: Props) {
  return (
    <DrawnLater>
      <OnMount run={run} />
    </DrawnLater>
  );
}
