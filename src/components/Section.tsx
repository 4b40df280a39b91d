import type { ReactNode } from 'react';

import { Copy } from './Copy';
import { Box } from './primitives';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Box className="gap-3">
      <Copy variant="section" role="heading" aria-level={2}>
        {title}
      </Copy>
      {children}
    </Box>
  );
}
