import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';

interface CrashScreenProps {
  onRestart: () => void;
  onSignOut?: () => Promise<void>;
}

function CrashScreen({ onRestart, onSignOut }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="alert"
        title={t('navigation.crash.title')}
        message={t('navigation.crash.message')}
        action={{ label: t('navigation.crash.restart'), onPress: onRestart }}
        secondaryAction={onSignOut && { label: t('settings.signOut.action'), onPress: onSignOut }}
      />
    </Screen>
  );
}

interface ErrorBoundaryProps {
  /** Offered when a restart did not help, because it erases the cache that may cause the error. */
  onSignOut: () => Promise<void>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false, hasRestarted: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  restartApp = (): void => this.setState({ hasError: false, hasRestarted: true });

  signOut = (): Promise<void> => this.props.onSignOut().then(this.restartApp);

  render(): ReactNode {
    const { hasError, hasRestarted } = this.state;
    if (!hasError) {
      return this.props.children;
    }
    return (
      <CrashScreen
        onRestart={this.restartApp}
        onSignOut={hasRestarted ? this.signOut : undefined}
      />
    );
  }
}
