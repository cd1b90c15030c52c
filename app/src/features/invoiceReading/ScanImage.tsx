import type { ScanFile } from '@retail/core/domain/invoiceReading';
import { getScanFilePath } from '@retail/core/services/invoiceReading';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { Icon } from '../../components/Icon';
import { usePlatform } from '../../hooks/usePlatform';
import { useSessionState } from '../../hooks/useSession';

export function useScanFilePath(file: ScanFile): string {
  return getScanFilePath(usePlatform().files, useSessionState().settings.businessId, file);
}

/** A photographed page at its parent's width. */
export function ScanImage({ file, label }: { file: ScanFile; label: string }): ReactElement | null {
  const platform = usePlatform();
  const path = useScanFilePath(file);
  const { data, isError } = useQuery({
    queryKey: ['scanImage', path],
    async queryFn() {
      const uri = await platform.getImageUri(path);
      const aspectRatio = await new Promise<number>((resolve, reject) => {
        Image.getSize(uri, (width, height) => resolve(width / height), reject);
      });
      return { uri, aspectRatio };
    },
    staleTime: 'static',
  });
  if (isError) return <Icon name="image-broken-variant" color="secondaryText" />;
  return data ? (
    <Image
      aria-label={label}
      source={{ uri: data.uri }}
      resizeMode="contain"
      style={{ width: '100%', aspectRatio: data.aspectRatio }}
    />
  ) : null;
}
