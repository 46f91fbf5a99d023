import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButtons,
  Button,
  EmptyState,
  ProgressBar,
  Screen,
  StackHeader,
} from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { ImportIntroduction } from '../components/ImportIntroduction';
import { countChanges, ImportSummary } from '../components/ImportSummary';
import { useCsvImport } from '../hooks/useCsvImport';

const DATE_ORDERS = ['day_first', 'month_first'] as const;

export function CsvImportScreen({ navigation }: ScreenProps<'CsvImport'>) {
  const { t } = useTranslation(['csv', 'common']);
  const { state, isWriting, pickFile, readSource, cancelImport, savePlan, undoImport } =
    useCsvImport();
  const cancelButton = {
    variant: 'secondary',
    label: t('common:cancel'),
    isDisabled: isWriting,
    onPress: cancelImport,
  } as const;
  const doneButton = {
    label: t('common:done'),
    isDisabled: isWriting,
    onPress: () => navigation.goBack(),
  };

  const renderScreen = (body: ReactNode, actions?: ReactNode) => (
    <Screen header={<StackHeader title={t('title')} />} actions={actions}>
      {body}
    </Screen>
  );

  switch (state.step) {
    case 'start':
      return renderScreen(
        <ImportIntroduction />,
        <Button label={t('start.choose')} onPress={pickFile} />,
      );
    case 'reading':
      return renderScreen(
        <EmptyState icon={FileSearch} title={t('reading')} message={state.source.file.name}>
          <ProgressBar fraction={state.fraction} label={t('reading')} />
        </EmptyState>,
        <Button {...cancelButton} />,
      );
    case 'dateOrder':
      return renderScreen(
        <EmptyState
          icon={CalendarDays}
          title={t('dateOrder.title')}
          message={t('dateOrder.message', { date: state.sampleDate })}
        >
          {DATE_ORDERS.map(dateOrder => (
            <Button
              key={dateOrder}
              variant="secondary"
              label={t(`dateOrder.${dateOrder}`)}
              onPress={() => readSource({ ...state.source, dateOrder })}
            />
          ))}
        </EmptyState>,
        <Button {...cancelButton} variant="text" />,
      );
    case 'failed': {
      const { code, ...parameters } = state.problem;
      return renderScreen(
        <EmptyState
          icon={FileX}
          title={t('failed.title')}
          message={t(`problems.${code}`, { replace: parameters })}
        />,
        <Button label={t('failed.chooseAnother')} onPress={pickFile} />,
      );
    }
    case 'summary': {
      const count = countChanges(state.plan);
      const saveButton = {
        label: t('summary.save', { count }),
        isLoading: isWriting,
        onPress: () => savePlan(state.source, state.plan),
      };
      return renderScreen(
        <ImportSummary fileName={state.source.file.name} plan={state.plan} />,
        <ActionButtons secondary={cancelButton} primary={count > 0 ? saveButton : doneButton} />,
      );
    }
    case 'saved': {
      const { added, updated } = state.plan;
      // Done is not in the action bar, where a double tap on Import would leave and lose the undo.
      return renderScreen(
        <EmptyState
          icon={CircleCheck}
          title={t('saved.title', { count: countChanges(state.plan) })}
          message={t('saved.message', { addedCount: added.length, updatedCount: updated.length })}
        >
          <Button {...doneButton} />
          <Button
            variant="text"
            label={t('saved.undo')}
            isLoading={isWriting}
            onPress={() => undoImport(state.undo)}
          />
        </EmptyState>,
      );
    }
  }
}
