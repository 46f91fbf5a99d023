import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ContextType, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ServicesContext } from '../services';
import { Button, EmptyState } from './ui';

function CrashMessage({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  static contextType = ServicesContext;
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error) {
    (this.context as ContextType<typeof ServicesContext>)?.crashReporter.reportError(error);
  }

  render() {
    return this.state.hasFailed ? (
      <CrashMessage onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
