import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { useColors } from '../../theme/useColors';

export function AppLogo(): ReactElement {
  const colors = useColors();
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: 64, height: 64, borderRadius: 18, backgroundColor: colors.primary }}
    >
      <Icon name="storefront-outline" color="onPrimary" size={36} />
    </Column>
  );
}
