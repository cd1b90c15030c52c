import { foldSearchText, hasSearchTerms, listSearchTerms, normalizeSearchText } from '@retail/common/text';
import { visitInSlices } from '@retail/core/platform';
import { memoize } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

/**
 * The rows whose text has every term of `searchText`. The search runs in time slices, so typing never waits for it.
 * `rows` and `getRowText` must keep their identity between renders.
 */
export function useRowSearch<Row>(
  rows: readonly Row[],
  searchText: string,
  getRowText: (row: Row) => string,
): readonly Row[] {
  const index = useMemo(
    () => ({ rows, getText: memoize((row: Row) => foldSearchText(getRowText(row))) }),
    [rows, getRowText],
  );
  const [matches, setMatches] = useState(rows);
  const normalizedText = normalizeSearchText(searchText);
  if (normalizedText === '' && matches !== rows) setMatches(rows);

  useEffect(() => {
    if (normalizedText === '') return undefined;
    let isCurrent = true;
    const terms = listSearchTerms(normalizedText);
    const foundRows: Row[] = [];
    void visitInSlices(index.rows, (row) => {
      if (isCurrent && hasSearchTerms(index.getText(row), terms)) foundRows.push(row);
    }).then(() => isCurrent && setMatches(foundRows));
    return () => {
      isCurrent = false;
    };
  }, [index, normalizedText]);
  return matches;
}
