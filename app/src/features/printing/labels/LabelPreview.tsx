import { getLabelDots, type LabelMedia } from '@retail/core/formats/printing';
import { drawLabelPreview, type LabelCandidate } from '@retail/core/services/printing';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { Column } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { CORNER_RADIUS } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { usePrintContext } from '../usePrintContext';

const DP_PER_DOT = 0.55;
// Fits the tallest label, so that the controls below stay in place when the size changes.
const MIN_HEIGHT = 200;

export function LabelPreview({ candidate, media }: { candidate: LabelCandidate; media: LabelMedia }): ReactElement {
  const { t } = useTranslation('printing');
  const colors = useColors();
  const context = usePrintContext();
  const { width, height } = getLabelDots(media);
  const query = useQuery({
    queryKey: [useId(), candidate, width, height],
    queryFn: () => drawLabelPreview(context, candidate, media),
    placeholderData: keepPreviousData,
  });
  return (
    <Column
      align="center"
      justify="center"
      style={{ minHeight: MIN_HEIGHT, borderRadius: CORNER_RADIUS, backgroundColor: colors.outline }}
    >
      <QueryView query={query}>
        {(uri) => (
          <Image
            aria-label={t('labels.preview', { name: candidate.name })}
            source={{ uri }}
            style={{ width: width * DP_PER_DOT, height: height * DP_PER_DOT, borderRadius: 8 }}
          />
        )}
      </QueryView>
    </Column>
  );
}
