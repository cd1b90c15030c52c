import { listOtherBusinesses, type Business } from '@retail/core/services/profiles';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/usePlatform';

export function useOtherBusinesses(): Business[] {
  const { t } = useTranslation('profiles');
  const platform = usePlatform();
  const { data = [] } = useQuery({ queryKey: ['otherBusinesses'], queryFn: () => listOtherBusinesses(platform) });
  return data.map(({ fileName, name }) => ({ fileName, name: name || t('unnamed') }));
}
