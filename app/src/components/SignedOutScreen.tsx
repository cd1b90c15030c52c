import { listScreenArticles } from '@retail/common/guide';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ArticleContent } from './ArticleContent';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';
import { Sheet } from './Sheet';

/** The values of `GuideArticle.screens` that are not route names. */
export const SIGNED_OUT_SCREEN_NAMES = [
  'Setup',
  'BackupSetup',
  'Lock',
  'DeviceDate',
  'Crash',
  'RemovedDevice',
  'JoinFromFile',
] as const;

export interface SignedOutScreenProps extends Omit<ScreenLayoutProps, 'onHelp'> {
  /** Selects the articles of the help action. */
  name: (typeof SIGNED_OUT_SCREEN_NAMES)[number] | 'Restore' | 'ConnectToHost' | 'OpenArchive' | 'ResetPin';
}

/** The frame of a screen that precedes sign-in. There is no navigator yet, so its help opens in a sheet. */
export function SignedOutScreen({ name, ...props }: SignedOutScreenProps): ReactElement {
  const { t } = useTranslation('guide');
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function openHelp(): void {
    Keyboard.dismiss();
    setIsHelpOpen(true);
  }

  return (
    <>
      <ScreenLayout {...props} onHelp={openHelp} />
      {isHelpOpen && (
        <Sheet title={t('help')} onDismiss={() => setIsHelpOpen(false)}>
          {listScreenArticles(name).map((article) => (
            <ArticleContent key={article.id} article={article} />
          ))}
        </Sheet>
      )}
    </>
  );
}
