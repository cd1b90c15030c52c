import type { ShiftFigure } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/screenDefinition';

const CHEVRON_SPACER_WIDTH = 26;

interface ShiftReportRowProps extends ListRowProps {
  shiftId: string;
  /** The figure whose documents the row opens. */
  figure?: ShiftFigure;
  /** The title of those documents' list, if `title` is unclear outside its section. */
  listTitle?: string;
}

/** A row without `figure` reserves the chevron's width, so the values of all rows align. */
export function ShiftReportRow({ shiftId, figure, listTitle, ...props }: ShiftReportRowProps): ReactElement {
  const navigation = useAppNavigation();
  if (!figure) return <ListRow {...props} trailing={<View style={{ width: CHEVRON_SPACER_WIDTH }} />} />;
  const title = listTitle ?? props.title;
  return <ListRow {...props} showsChevron onPress={() => navigation.push('ShiftFigure', { title, shiftId, figure })} />;
}
