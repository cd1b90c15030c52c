import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Bar {
  label: string;
  /** A second line under `label`. */
  caption?: string;
  value: number;
  /** The formatted value, for screen readers. */
  valueText: string;
  isHighlighted?: boolean;
  /** Keeps the primary colour for a negative `value`. */
  isNeverLoss?: boolean;
}

const MIN_BAR_HEIGHT = 3;
/** Above this font scale, the labels of seven bars overlap at 320 dp. */
const MAX_LABEL_SCALE = 1.2;

/** A few bars without axes. Negative values hang below the baseline in the error colour. */
export function BarChart({ bars, height = 64 }: { bars: readonly Bar[]; height?: number }): ReactElement {
  const colors = useColors();
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value));
  const minValue = Math.min(0, ...bars.map((bar) => bar.value));
  const scale = (height - MIN_BAR_HEIGHT) / (maxValue - minValue || 1);

  return (
    <Row align="flex-start">
      {bars.map(({ label, caption, value, valueText, isHighlighted, isNeverLoss }, index) => {
        const labelLines = compact([label, caption]);
        const tone = value < 0 && !isNeverLoss ? 'error' : 'primary';
        const barStyle = {
          height: MIN_BAR_HEIGHT + Math.abs(value) * scale,
          marginBottom: (Math.min(value, 0) - minValue) * scale,
          backgroundColor: isHighlighted ? colors[tone] : colors[`${tone}Container`],
        };
        return (
          <Column key={index} accessible aria-label={[...labelLines, valueText].join(' ')} gap="xs" grow>
            <Column justify="flex-end" style={{ height }}>
              <View style={[styles.bar, barStyle]} />
            </Column>
            <Column>
              {labelLines.map((line) => (
                <Text
                  key={line}
                  variant="footnote"
                  color="secondaryText"
                  align="center"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                  style={styles.label}
                >
                  {line}
                </Text>
              ))}
            </Column>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 6 },
  // A label may be wider than its bar.
  label: { marginHorizontal: -SPACING.sm, maxWidth: 200 },
});
