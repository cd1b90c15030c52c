import { union } from 'es-toolkit';
import type { LineAmounts } from './lineAmounts';
import type { TableLine } from './readTableLines';

const MAX_OTHER_AMOUNT_COUNT = 2;
const MAX_VARIANT_COUNT = 30;

/** Lists `tableLines` with each combination of their other corrections, starting with none. */
export function listLineVariants(tableLines: TableLine[]): TableLine[][] {
  let variants = [tableLines];
  for (const [index, tableLine] of tableLines.entries()) {
    const replacements = (tableLine.otherAmounts ?? [])
      .slice(0, MAX_OTHER_AMOUNT_COUNT)
      .map((amounts) => replaceAmounts(tableLine, amounts));
    const addedVariants = replacements.flatMap((replacement) =>
      variants.map((variant) => variant.map((other, otherIndex) => (otherIndex === index ? replacement : other))),
    );
    variants = [...variants, ...addedVariants].slice(0, MAX_VARIANT_COUNT);
  }
  return variants;
}

function replaceAmounts(tableLine: TableLine, amounts: LineAmounts): TableLine {
  const { line } = tableLine;
  const doubtfulFields = union(line.doubtfulFields ?? [], ['qty', 'unitPrice'] as const);
  return { ...tableLine, line: { ...line, ...amounts, unit: line.unit, doubtfulFields } };
}
