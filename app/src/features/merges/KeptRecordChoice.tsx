import type { ItemFigures, PartyFigures } from '@retail/core/services/merges';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { Section } from '../../components/Section';
import { FiguresRow, getRecordId } from './FiguresRow';

interface KeptRecordChoiceProps extends Record<'source' | 'target', PartyFigures | ItemFigures> {
  /** Called when the user chooses to keep `source` instead. */
  onSwap: () => void;
}

/** The two records as they are now. They keep their positions when the choice changes. */
export function KeptRecordChoice({ source, target, onSwap }: KeptRecordChoiceProps): ReactElement {
  const { t } = useTranslation('merges');
  return (
    <Section title={t('chooseKept')}>
      <CardList>
        {sortBy([source, target], [getRecordId]).map((figures) => (
          <FiguresRow
            key={getRecordId(figures)}
            figures={figures}
            isSelected={figures === target}
            icon={figures === target ? 'radiobox-marked' : 'radiobox-blank'}
            iconColor={figures === target ? 'primary' : 'secondaryText'}
            onPress={() => figures === source && onSwap()}
          />
        ))}
      </CardList>
    </Section>
  );
}
