import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';

import {ErrorState} from '@app/components/ui/error-state';
import {Screen} from '@app/components/ui/screen';
import {t} from '@app/i18n/i18n';

/** Replaces a crashed tree with a message. Retry mounts the tree again, from its first screen. */
export class ErrorBoundary extends Component<
  {children: ReactNode; onCrash?: () => void},
  {hasCrashed: boolean}
> {
  override state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  override componentDidCatch() {
    this.props.onCrash?.();
  }

  override render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          icon={TriangleAlert}
          title={t('common.crash.title')}
          text={t('common.crash.text')}
          onRetry={() => this.setState({hasCrashed: false})}
        />
      </Screen>
    );
  }
}
