import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '../../../components/ui';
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
  const [hasFailed, setHasFailed] = useState(false);

  const choice = useExclusiveAction(async (applyChoice: () => Promise<void>) => {
    // The buttons stay on screen while the sheet slides out.
    if (isOpen) {
      setHasFailed(false);
      await applyChoice().catch(() => setHasFailed(true));
    }
  });

  return (
    <Sheet isOpen={isOpen} title={t('owner.title')} onClose={postpone}>
      <Text color="secondary">{t('owner.message', { count, email: account?.email ?? '' })}</Text>
      <Notice tone="warning" icon={TriangleAlert} message={t('owner.warning')} />
      {hasFailed && <Notice tone="danger" icon={TriangleAlert} message={t('changeFailed')} />}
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
