import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/ListRow';

const CHEVRON_SPACER_WIDTH = 26;

/** A `ListRow` that reserves the chevron's width, so the values of all rows align. */
export function ShiftReportRow(props: ListRowProps): ReactElement {
  return <ListRow {...props} trailing={!props.showsChevron && <View style={{ width: CHEVRON_SPACER_WIDTH }} />} />;
}
