import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, showToast, Text } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../services';
import { useCollectionState } from '../../../store/collection';
import { getSyncEngine } from '../engine/SyncEngine';
import { useOwnerQuestion } from '../hooks/useOwnerQuestion';

export function OwnerQuestionSheet() {
  const { t } = useTranslation('sync');
  const engine = getSyncEngine(useServices());
  const { account, isOpen, postpone } = useOwnerQuestion();
  const count = useCollectionState(({ index }) => index?.listCreatures().length ?? 0);

  const choice = useExclusiveAction(async (applyChoice: () => Promise<void>) => {
    // The buttons stay on screen while the sheet slides out.
    if (isOpen) {
      await applyChoice().catch(() => showToast({ tone: 'danger', message: t('changeFailed') }));
    }
  });

  return (
    <Sheet isOpen={isOpen} title={t('owner.title')} onClose={postpone}>
      <Text color="secondary">{t('owner.message', { count, email: account?.email ?? '' })}</Text>
      <Notice tone="warning" icon={TriangleAlert} message={t('owner.warning')} />
      <Button
        label={t('owner.transfer')}
        isDisabled={choice.isRunning}
        onPress={() => choice.run(() => engine.transferCollection(account!.id))}
      />
      <Button
        variant="danger"
        label={t('owner.remove')}
        isDisabled={choice.isRunning}
        onPress={() => choice.run(() => engine.removeCollection())}
      />
      <Button variant="text" label={t('owner.postpone')} onPress={postpone} />
    </Sheet>
  );
}
