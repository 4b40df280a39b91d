/** Where something is in the content folder. Rows count as a spreadsheet numbers them. */
export interface Place {
  file: string;
  row?: number;
}

export interface Fault extends Place {
  cause: string;
}

export const faultAt = ({ file, row }: Place, cause: string): Fault => ({ file, row, cause });

export const describePlace = ({ file, row }: Place): string => (row ? `${file}:${row}` : file);

export const describeFault = (fault: Fault): string => `${describePlace(fault)}: ${fault.cause}`;

/** A failure that the editor can put right, shown without a stack trace. */
export class Refusal extends Error {}

export function refuseIfAny(faults: readonly Fault[]): void {
  if (!faults.length) return;
  const total = faults.length === 1 ? '1 fault.' : `${faults.length} faults.`;
  throw new Refusal([...faults.map(describeFault), total].join('\n'));
}
