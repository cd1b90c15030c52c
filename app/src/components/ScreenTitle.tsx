import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { useIsTablet } from '../hooks/useIsTablet';
import { MIN_TOUCH_SIZE, TEXT_VARIANTS } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The title's width in a 320 dp header that has a back button and two actions. */
const MIN_TITLE_WIDTH = 168;
/** A longer `title` uses a smaller font, so that it fits in two lines on a phone. */
const MAX_LARGE_TITLE_LENGTH = 24;
const MAX_NARROW_LARGE_TITLE_LENGTH = 18;

interface ScreenTitleProps {
  title: string;
  onHelp?: () => void;
  style?: StyleProp<ViewStyle>;
}

function HelpLink({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <Touchable aria-label={t('help')} onPress={onPress} style={styles.helpLink}>
      <Row gap="xs">
        <Icon name="help-circle-outline" color="primary" size={16} />
        <Text variant="caption" color="primary" numberOfLines={1}>
          {t('help')}
        </Text>
      </Row>
    </Touchable>
  );
}

/** The title and its help action: an icon beside the title, or a link below it when the icon does not fit. */
export function ScreenTitle({ title, onHelp, style }: ScreenTitleProps): ReactElement {
  const { t } = useTranslation('guide');
  const [isNarrow, setIsNarrow] = useState(false);
  const maxLargeLength = useIsNarrowScreen() ? MAX_NARROW_LARGE_TITLE_LENGTH : MAX_LARGE_TITLE_LENGTH;
  const isLong = !useIsTablet() && title.length > maxLargeLength;
  const showsHelpLink = isNarrow && title !== '';

  return (
    <Row
      grow
      style={[styles.container, style]}
      onLayout={(event) => setIsNarrow(Math.round(event.nativeEvent.layout.width) < MIN_TITLE_WIDTH + MIN_TOUCH_SIZE)}
    >
      <Column grow>
        {title !== '' && (
          <Text role="heading" variant={isLong ? 'body' : 'title'} bold numberOfLines={2}>
            {title}
          </Text>
        )}
        {onHelp && showsHelpLink && <HelpLink onPress={onHelp} />}
      </Column>
      {onHelp && !showsHelpLink && (
        <IconButton icon="help-circle-outline" color="secondaryText" label={t('help')} onPress={onHelp} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { gap: 0 },
  // The touch target extends over the title, so it reaches the minimum size without a taller header.
  helpLink: {
    alignSelf: 'flex-start',
    minWidth: MIN_TOUCH_SIZE,
    marginTop: -TEXT_VARIANTS.title.lineHeight,
    paddingTop: TEXT_VARIANTS.title.lineHeight,
  },
});
