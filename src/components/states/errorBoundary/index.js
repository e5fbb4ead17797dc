import { Component } from 'react';

import PlainHeader from '../../headers/plainHeader';
import Screen from '../../layout/screen';
import ErrorState from '../errorState';

/** Replaces a screen whose render throws with an error state that can remount it. */
class ErrorBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { hasError: false };
  }

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { children, onBack } = this.props;
    const { hasError } = this.state;
    if (!hasError) return children;
    return (
      <Screen header={<PlainHeader onBack={onBack} />} isPadded={false}>
        <ErrorState onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}

export default ErrorBoundary;
