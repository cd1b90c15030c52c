import type { MergeDocument } from '@retail/core/domain';
import type { StoredDocument } from '@retail/core/services/framework';
import { MERGE_PERMISSIONS, previewUndoMerge, undoMerge, type UndoPreview } from '@retail/core/services/merges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useNewId } from '../../hooks/useNewId';
import { usePermission } from '../../hooks/useSession';
import { DocumentScreen } from '../documents';
import { FiguresRow } from './FiguresRow';

interface UndoSheetProps {
  merge: MergeDocument;
  preview: UndoPreview;
  onDismiss: () => void;
}

function UndoSheet({ merge, preview, onDismiss }: UndoSheetProps): ReactElement {
  const { t } = useTranslation('merges', { keyPrefix: 'undo' });
  const { showToast } = useDialogs();
  const id = useNewId();
  const { runCommand, isPending } = useCommand(undoMerge, {
    onSuccess() {
      showToast(t('done'));
      onDismiss();
    },
  });
  return (
    <Sheet title={t('action')} onDismiss={onDismiss}>
      <Section title={t('before')}>
        <CardList>
          <FiguresRow figures={preview.before} />
        </CardList>
      </Section>
      <Section title={t('after')}>
        <CardList>
          {preview.after.map((figures, index) => (
            <FiguresRow key={index} figures={figures} />
          ))}
        </CardList>
      </Section>
      <Text variant="label" color="secondaryText">
        {t(merge.type, { name: merge.target.name })}
      </Text>
      <Button label={t('confirm')} isPending={isPending} onPress={() => runCommand({ id, mergeId: merge.id })} />
    </Sheet>
  );
}

export function MergeView({
  document,
  status,
}: StoredDocument<'itemMerge'> | StoredDocument<'partyMerge'>): ReactElement {
  const { t } = useTranslation(['merges', 'itemCorrections']);
  const [preview, setPreview] = useState<UndoPreview | null>(null);
  const { runCommand: loadPreview, isPending } = useCommand(previewUndoMerge, { onSuccess: setPreview });
  const canUndo = usePermission(MERGE_PERMISSIONS[document.type]) && status === 'effective';
  return (
    <DocumentScreen document={document} status={status}>
      <CardList>
        <ListRow title={t('source')} value={document.source.name} />
        <ListRow title={t('target')} value={document.target.name} />
        {document.type === 'itemMerge' && document.factor !== '1' && (
          <ListRow
            title={t('itemCorrections:unit.units')}
            value={t('itemCorrections:unit.ratio', {
              largerName: document.source.unitName,
              factor: document.factor,
              smallerName: document.target.unitName,
            })}
          />
        )}
      </CardList>
      {canUndo && (
        <Button
          variant="tonal"
          icon="undo"
          label={t('undo.action')}
          isPending={isPending}
          onPress={() => loadPreview(document.id)}
        />
      )}
      {preview && <UndoSheet merge={document} preview={preview} onDismiss={() => setPreview(null)} />}
    </DocumentScreen>
  );
}
