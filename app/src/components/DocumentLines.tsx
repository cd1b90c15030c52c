import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { CardList } from './Card';

const LINES_PER_PAGE = 100;

interface DocumentLinesProps<Line> {
  lines: readonly Line[];
  renderLine: (line: Line, index: number) => ReactNode;
}

/** A card of a document's lines. A document can have thousands, so they render a page at a time. */
export function DocumentLines<Line>({ lines, renderLine }: DocumentLinesProps<Line>): ReactElement {
  const { t } = useTranslation('documents');
  const [visibleCount, setVisibleCount] = useState(LINES_PER_PAGE);
  const hiddenCount = lines.length - visibleCount;
  return (
    <CardList>
      {lines.slice(0, visibleCount).map((line, index) => (
        <Fragment key={index}>{renderLine(line, index)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('showMoreLines', { hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + LINES_PER_PAGE)}
        />
      )}
    </CardList>
  );
}
