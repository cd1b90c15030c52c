import { LOGO_MAX_SIDE_PIXELS, readLogoUri, type LetterheadInput } from '@retail/core/services/profiles';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormField } from '../../components/form/fieldRegistry';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { CORNER_RADIUS } from '../../theme/tokens';

export function LogoField({ control }: { control: Control<LetterheadInput> }): ReactElement {
  const { t } = useTranslation('profiles');
  const { filePicker, files } = usePlatform();
  const { showError } = useDialogs();
  const { value, setValue, error } = useFormField({ control, name: 'logoUri' });
  const hasLogo = typeof value === 'string';

  async function pickLogo(): Promise<void> {
    const [image] = await filePicker.pickImages({ maxCount: 1, maxSidePixels: LOGO_MAX_SIDE_PIXELS });
    if (image) setValue(await readLogoUri(files, image.path));
  }

  return (
    <FieldFrame label={t('logo')} error={error}>
      <Row>
        {hasLogo && <Image aria-label={t('logo')} source={{ uri: value }} resizeMode="contain" style={styles.logo} />}
        <Button
          grow
          variant="tonal"
          label={t(hasLogo ? 'changeLogo' : 'chooseLogo')}
          onPress={() => void pickLogo().catch(showError)}
        />
        {hasLogo && <IconButton icon="trash-can-outline" label={t('removeLogo')} onPress={() => setValue(null)} />}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ logo: { width: 80, height: 80, borderRadius: CORNER_RADIUS } });
