import type { ReactElement } from 'react';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useRevokedDeviceRows } from './useRevokedDeviceRows';

/** Renders nothing when no revoked device has an open shift or cash. */
export function RevokedDeviceTasks(): ReactElement | null {
  const rows = useRevokedDeviceRows();
  if (rows.length === 0) return null;
  return (
    <CardList>
      {rows.map(({ id, ...row }) => (
        <ListRow key={id} {...row} />
      ))}
    </CardList>
  );
}
