import { getAccountOverview } from '@retail/core/services/licensing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/QueryView';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { AccountScreen } from './AccountScreen';
import { SignInScreen } from './SignInScreen';

export function ActivationScreen(): ReactElement {
  const { t } = useTranslation('licensing');
  return (
    <QueryScreen title={t('title')} query={useServiceQuery(getAccountOverview, undefined)}>
      {(overview) => (overview ? <AccountScreen overview={overview} /> : <SignInScreen />)}
    </QueryScreen>
  );
}
