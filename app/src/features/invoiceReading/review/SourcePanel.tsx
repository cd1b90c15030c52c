import type { ScanFile } from '@retail/core/domain/invoiceReading';
import { SCAN_MIME_TYPES } from '@retail/core/services/invoiceReading';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { usePlatform } from '../../../hooks/usePlatform';
import { SPACING } from '../../../theme/tokens';
import { ScanImage, useScanFilePath } from '../ScanImage';

const MAX_ZOOM = 3;
const PHONE_HEIGHT_FRACTION = 0.2;
const MIN_EXPANDED_WINDOW_HEIGHT = 700;

function ZoomedPage({ file, label, zoom }: { file: ScanFile; label: string; zoom: number }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <ScrollView nestedScrollEnabled onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView horizontal nestedScrollEnabled>
        <View style={{ width: width * zoom }}>
          <ScanImage file={file} label={label} />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

function OpenPdfButton({ file }: { file: ScanFile }): ReactElement {
  const { t } = useTranslation('invoiceReading');
  const { sharing } = usePlatform();
  const { showError } = useDialogs();
  const path = useScanFilePath(file);
  return (
    <IconButton
      icon="open-in-new"
      label={t('source.openPdf')}
      onPress={() => void sharing.shareFile({ path, mimeType: SCAN_MIME_TYPES.pdf }).catch(showError)}
    />
  );
}

/** The scanned pages: a full-height column beside the lines, or a collapsible strip above them. */
export function SourcePanel({
  files,
  isSideBySide,
}: {
  files: ScanFile[];
  isSideBySide: boolean;
}): ReactElement | null {
  const { t } = useTranslation('invoiceReading');
  const { height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [zoom, setZoom] = useState(1);
  const [isExpanded, setIsExpanded] = useState(!useIsNarrowScreen() && height >= MIN_EXPANDED_WINDOW_HEIGHT);
  const pdf = files.find(({ type }) => type === 'pdf');
  const pages = files.filter(({ type }) => type !== 'pdf');
  const file = pages[pageIndex];
  if (!file) return null;

  const showsPage = isSideBySide || isExpanded;
  const hasSeveralPages = showsPage && pages.length > 1;
  const title = hasSeveralPages
    ? t('source.pageOfCount', { number: pageIndex + 1, pageCount: pages.length })
    : t('source.title');
  return (
    <Card style={[styles.card, isSideBySide && styles.sideCard]}>
      <Row style={styles.header}>
        <Text variant="label" bold grow numberOfLines={1}>
          {title}
        </Text>
        {pdf && <OpenPdfButton file={pdf} />}
        {hasSeveralPages && (
          <IconButton
            icon="file-multiple-outline"
            label={t('source.nextPage')}
            onPress={() => setPageIndex((pageIndex + 1) % pages.length)}
          />
        )}
        {showsPage && (
          <IconButton
            icon={zoom < MAX_ZOOM ? 'magnify-plus-outline' : 'magnify-minus-outline'}
            label={t('source.zoom')}
            onPress={() => setZoom((zoom % MAX_ZOOM) + 1)}
          />
        )}
        {!isSideBySide && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t(isExpanded ? 'source.hide' : 'source.show')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {showsPage && (
        <View style={isSideBySide ? { flex: 1 } : { height: height * PHONE_HEIGHT_FRACTION }}>
          <ZoomedPage key={file.id} file={file} label={title} zoom={zoom} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  sideCard: { flex: 1, marginBottom: SPACING.md },
  header: { gap: 0, paddingStart: SPACING.md },
});
