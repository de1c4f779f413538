import { Component, createContext } from 'react';
import { translate } from '../../locales/translate';
import EmptyState from '../layout/EmptyState';

/** True once the tree has been mounted again after an error; the navigator then starts at Home. */
export const HasRecoveredContext = createContext(false);

export default class ErrorBoundary extends Component {
  state = { hasError: false, hasRecovered: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  remountChildren = () => this.setState({ hasError: false, hasRecovered: true });

  render() {
    const { hasError, hasRecovered } = this.state;
    if (!hasError)
      return <HasRecoveredContext value={hasRecovered}>{this.props.children}</HasRecoveredContext>;

    return (
      <EmptyState
        icon="alert-triangle"
        title={translate('errors.renderTitle')}
        message={translate('errors.renderMessage')}
        action={{ label: translate('errors.returnHome'), onPress: this.remountChildren }}
      />
    );
  }
}
