import type { ScanFile } from '@retail/core/domain/invoiceReading';
import { removeScanFile } from '@retail/core/services/invoiceReading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { SPACING } from '../../../theme/tokens';
import { ScanImage } from '../ScanImage';
import type { InvoiceUpload } from './useInvoiceUpload';

export function ScanFileList({ files, upload }: { files: ScanFile[]; upload: InvoiceUpload }): ReactElement {
  const { t } = useTranslation('invoiceReading');
  const removeCommand = useCommand(removeScanFile, { onSuccess: upload.clearError });
  return (
    <Row wrap justify="space-between">
      {files.map((file, index) => {
        const isPdf = file.type === 'pdf';
        const name = isPdf ? file.name : t('capture.page', { number: index + 1 });
        return (
          <Card key={file.id} style={[styles.card, { width: isPdf ? '100%' : '48%' }]}>
            {!isPdf && (
              <View style={styles.thumbnail}>
                <ScanImage file={file} label={name} />
              </View>
            )}
            <Row style={styles.caption}>
              {isPdf && <Icon name="file-pdf-box" color="error" />}
              <Text variant="label" bold grow numberOfLines={2}>
                {name}
              </Text>
              <IconButton
                icon="trash-can-outline"
                color="secondaryText"
                label={t('capture.removeFile', { name })}
                onPress={() => removeCommand.runCommand(file.id)}
                disabled={upload.isPending}
              />
            </Row>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  thumbnail: { aspectRatio: 1, overflow: 'hidden' },
  caption: { paddingStart: SPACING.md },
});
