import { SCAN_LIMITS } from '@retail/common/api';
import { BusinessRuleError } from '@retail/core/domain';
import { listScanFiles } from '@retail/core/services/invoiceReading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ActivationGate, OfflineState, useIsActivated } from '../../licensing';
import { UnfinishedReviews } from '../UnfinishedReviews';
import { ScanFileList } from './ScanFileList';
import { useInvoiceCapture } from './useInvoiceCapture';
import { useInvoiceUpload, type InvoiceUpload } from './useInvoiceUpload';

function UploadControls({ upload }: { upload: InvoiceUpload }): ReactElement {
  const { t } = useTranslation(['invoiceReading', 'licensing', 'common']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { isPending, uploadedFraction, error } = upload;

  if (isPending) {
    const status =
      uploadedFraction < 1
        ? t('capture.uploading', { percent: Math.floor(uploadedFraction * 100) })
        : t('capture.reading');
    return (
      <>
        <Text align="center">{status}</Text>
        <ProgressBar label={status} fraction={uploadedFraction} />
        <Button variant="tonal" label={t('common:cancel')} onPress={upload.cancelUpload} isPending />
      </>
    );
  }
  if (!isOnline)
    return <Button icon="wifi-off" label={t('licensing:offline.title')} onPress={upload.startUpload} disabled />;
  return (
    <>
      {error !== null && (
        <Banner tone="error" message={getErrorMessage(error)}>
          {error instanceof BusinessRuleError && error.code === 'scanHasNoLines' && (
            <Button variant="text" label={t('capture.enterManually')} onPress={() => navigation.navigate('Purchase')} />
          )}
        </Banner>
      )}
      <Button
        icon="line-scan"
        label={t(error === null ? 'capture.read' : 'common:retry')}
        onPress={upload.startUpload}
      />
    </>
  );
}

function Introduction(): ReactElement {
  const { t } = useTranslation('invoiceReading');
  const isOnline = useIsOnline();
  return isOnline ? (
    <EmptyState icon="line-scan" title={t('capture.title')} message={t('capture.message')} />
  ) : (
    <OfflineState />
  );
}

export function InvoiceScanScreen(): ReactElement {
  const { t } = useTranslation(['invoiceReading', 'scanning']);
  const isActivated = useIsActivated();
  const query = useServiceQuery(listScanFiles, undefined);
  const { data: files = [] } = query;
  const upload = useInvoiceUpload();
  const { addFiles, isCameraDenied } = useInvoiceCapture(files.length, upload.clearError);
  const isEmpty = files.length === 0;
  const canAddPages = !upload.isPending && files.length < SCAN_LIMITS.pageCount && files[0]?.type !== 'pdf';
  const footer = isEmpty ? (
    <Button icon="camera-outline" label={t('capture.camera')} onPress={() => addFiles('camera')} />
  ) : (
    <UploadControls upload={upload} />
  );

  return (
    <Screen title={t('title')} footer={isActivated && footer}>
      <ActivationGate>
        <QueryView query={query}>
          {() => (isEmpty ? !isCameraDenied && <Introduction /> : <ScanFileList files={files} upload={upload} />)}
        </QueryView>
        {isCameraDenied && (
          <Banner tone="warning" message={t('capture.cameraDenied')}>
            <Button variant="text" label={t('scanning:openSettings')} onPress={() => void Linking.openSettings()} />
          </Banner>
        )}
        {canAddPages && (
          <Row align="stretch">
            {!isEmpty && (
              <Button
                grow
                variant="tonal"
                icon="camera-outline"
                label={t('capture.anotherPage')}
                onPress={() => addFiles('camera')}
              />
            )}
            <Button
              grow
              variant="tonal"
              icon="image-outline"
              label={t('capture.gallery')}
              onPress={() => addFiles('gallery')}
            />
            {isEmpty && (
              <Button
                grow
                variant="tonal"
                icon="file-document-outline"
                label={t('capture.pdf')}
                onPress={() => addFiles('pdf')}
              />
            )}
          </Row>
        )}
      </ActivationGate>
      <UnfinishedReviews />
    </Screen>
  );
}
