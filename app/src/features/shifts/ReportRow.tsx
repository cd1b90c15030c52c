import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/ListRow';

const CHEVRON_SPACER_WIDTH = 26;

/** A row whose value stays in one column with the others, whether or not it has a chevron. */
export function ReportRow(props: ListRowProps): ReactElement {
  return <ListRow {...props} trailing={!props.showsChevron && <View style={{ width: CHEVRON_SPACER_WIDTH }} />} />;
}
