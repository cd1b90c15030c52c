import type { Report, ReportRow } from '@retail/core/domain/reports';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { TextAndValue } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '../../theme/tokens';
import { useDrillDown } from './useDrillDown';
import { useRowLayout, type RowLayout } from './useRowLayout';

const CHEVRON_SIZE = 22;
const EMPHASIS_COLORS: Record<NonNullable<ReportRow['emphasis']>, ColorName> = {
  heading: 'primary',
  subtotal: 'text',
  total: 'primary',
};

function LabeledValues({
  labeledValues,
  isBold,
}: Pick<RowLayout, 'labeledValues'> & { isBold: boolean }): ReactElement | null {
  const columnWidth = useIsNarrowScreen() ? '50%' : '25%';
  const [firstValue] = labeledValues;
  if (!firstValue) return null;
  if (labeledValues.length === 1)
    return <Text variant="caption" color="secondaryText">{`${firstValue.label}: ${firstValue.text}`}</Text>;
  return (
    <View style={styles.labeledValues}>
      {labeledValues.map(({ label, text }, index) => (
        <Column
          key={label}
          style={[
            styles.labeledValue,
            index < labeledValues.length - 1 && { minWidth: columnWidth, paddingEnd: SPACING.md },
          ]}
        >
          <Text variant="footnote" color="secondaryText">
            {label}
          </Text>
          <Text variant="caption" bold={isBold}>
            {text}
          </Text>
        </Column>
      ))}
    </View>
  );
}

export function ReportRowView({ report, row }: { report: Report; row: ReportRow }): ReactElement {
  const { title, value, isLoss, valueLabel, subtitle, labeledValues } = useRowLayout(report, row);
  const openTarget = useDrillDown();
  const { emphasis, target } = row;
  const color = emphasis === 'total' && isLoss ? 'error' : emphasis && EMPHASIS_COLORS[emphasis];
  const isBold = !!emphasis || report.titleColumn !== 'line';

  const valueContent = value !== '' && (
    <>
      <Text bold={isBold} color={color} align="end">
        {value}
      </Text>
      {!!valueLabel && (
        <Text variant="footnote" color="secondaryText" align="end">
          {valueLabel}
        </Text>
      )}
    </>
  );
  const content = (
    <>
      <Row>
        <TextAndValue soleTitle={title} value={valueContent}>
          <Text variant={emphasis === 'heading' ? 'subtitle' : 'body'} bold={isBold} color={color}>
            {title}
          </Text>
        </TextAndValue>
        <View style={styles.chevron}>{target && <Icon name="chevron-right" size={CHEVRON_SIZE} />}</View>
      </Row>
      {subtitle !== '' && (
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      )}
      <LabeledValues labeledValues={labeledValues} isBold={!!emphasis} />
    </>
  );
  return target ? (
    <Touchable onPress={() => openTarget(target, emphasis === 'total' ? report.title : title)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role={emphasis === 'heading' ? 'heading' : undefined} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: 10 },
  chevron: { width: CHEVRON_SIZE },
  labeledValues: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, marginTop: SPACING.xs },
  labeledValue: { maxWidth: '100%' },
});
