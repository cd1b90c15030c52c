import { CommonActions } from '@react-navigation/native';
import type { DocumentLink, PostedDocument } from '@retail/core/domain';
import { buildCorrectionInput, previewCorrection } from '@retail/core/services/corrections';
import type { Command } from '@retail/core/services/framework';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { CommandCancelledError, type CommandFunction } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { findCorrectedDocument, useCorrectedDocument } from '../../navigation/correctionRoute';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { pendingCorrectionStore } from './pendingCorrection';
import { previewBothAnswers } from './previewBothAnswers';

export interface PostingCommand<Input, Result> {
  /** Posts the document. In a correction it first shows the preview, and posts if the user approves. */
  command: CommandFunction<Input, Result>;
  /** In a correction, replaces the form's own way of leaving its screen. */
  showReplacement: ((replacement: PostedDocument) => void) | undefined;
  /** In a correction, replaces the label of the form's button. */
  previewLabel: string | undefined;
}

/** `command`, for a form that also corrects its type of document. `original` defaults to the route's `corrects`. */
export function usePostingCommand<Input extends { id: string }, Result extends PostedDocument>(
  command: Command<Input, Result>,
  original?: DocumentLink,
): PostingCommand<Input, Result> {
  const { t } = useTranslation('corrections');
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const routeOriginal = useCorrectedDocument();
  const corrects = original ?? routeOriginal;
  if (!corrects) return { command, showReplacement: undefined, previewLabel: undefined };
  const { id: documentId, number } = corrects;

  const correct: CommandFunction<Input, Result> = async (session, values, approvals = []) => {
    const input = buildCorrectionInput({ documentId, command, input: values });
    const previews = await previewBothAnswers((moneyAnswer) =>
      previewCorrection(session, { ...input, moneyAnswer }, approvals),
    );
    const replacement = await new Promise<PostedDocument | null>((finish) => {
      pendingCorrectionStore.setState({ input, approvals, previews, finish }, true);
      navigation.push('CorrectionPreview', { corrects: { id: documentId, number } });
    });
    pendingCorrectionStore.setState(null, true);
    if (!replacement) throw new CommandCancelledError();
    return replacement as Result;
  };

  /** The replacement's screen takes the place of the original's, and of every screen of the correction. */
  function showReplacement(replacement: PostedDocument): void {
    showToast(t('done', { number, replacementNumber: replacement.number }));
    const { routes } = navigation.getState();
    const index = routes.findIndex(({ params = {} }) =>
      'documentId' in params ? params.documentId === documentId : findCorrectedDocument({ params })?.id === documentId,
    );
    const replacementRoute = { name: 'DocumentDetail', params: { documentId: replacement.id } };
    const keptRoutes = routes.slice(0, index).map((route) => pick(route, ['key', 'name', 'params']));
    navigation.dispatch(CommonActions.reset({ index, routes: [...keptRoutes, replacementRoute] }));
  }

  return { command: correct, showReplacement, previewLabel: t('preview') };
}
