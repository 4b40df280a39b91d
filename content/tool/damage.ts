/** #DIV/0!, #NAME?, #N/A and their translations, a column too narrow, and LibreOffice's Err:509. */
const ERROR_VALUE = /^(#[\p{Lu}\p{Lo}\d/_¡¿ ]+[!?]?|#+|(Err|エラー): ?\d+)$/u;
/** A formula made of text that began with a sign, or the apostrophe that was to prevent it. */
const FORMULA = /^(=|'[-+=@])/;
const CONVERTED =
  /^(TRUE|FALSE|\d(\.\d+)?E[+-]\d+|\d{1,2}-[A-Z][a-z]{2}(-\d+)?|\d{4}[/-]\d\d?[/-]\d\d?)$/;

/** Why a cell looks like what a spreadsheet leaves of text that it did not take for text. */
export function damageCause(column: string, cell: string): string | undefined {
  const damage =
    (ERROR_VALUE.test(cell) && "a spreadsheet's error value") ||
    (FORMULA.test(cell) && "a spreadsheet's formula") ||
    (CONVERTED.test(cell) && "a spreadsheet's date, number or truth value");
  return damage
    ? `the ${column} "${cell}" is ${damage}; type the text again, starting with a word`
    : undefined;
}

/** Whether a spreadsheet would take this text for something else, and save it changed. */
export const isFragile = (cell: string): boolean =>
  /^[-+=@']|^(true|false)$|^[\d\s.,:/%$¥()-]+$/i.test(cell);

export const fragileCause = (column: string, cell: string): string | undefined =>
  column !== 'occurrence' && isFragile(cell)
    ? `a spreadsheet would change the ${column} "${cell}"; reword it to start with a word`
    : undefined;
