import { createRowMatcher, type ReportRow } from '@retail/core/domain/reports';
import { visitInSlices } from '@retail/core/platform';
import { useEffect, useState } from 'react';

/** The rows that match `searchText`. A long report is searched in time slices, so the result can follow the typing. */
export function useRowSearch(rows: readonly ReportRow[], searchText: string): readonly ReportRow[] {
  const [matches, setMatches] = useState(rows);
  const isSearching = searchText.trim() !== '';
  if (!isSearching && matches !== rows) setMatches(rows);

  useEffect(() => {
    if (!isSearching) return undefined;
    let isCurrent = true;
    const isMatch = createRowMatcher(searchText);
    const foundRows: ReportRow[] = [];
    void visitInSlices(rows, (row) => {
      if (isCurrent && isMatch(row)) foundRows.push(row);
    }).then(() => isCurrent && setMatches(foundRows));
    return () => {
      isCurrent = false;
    };
  }, [isSearching, rows, searchText]);
  return matches;
}
