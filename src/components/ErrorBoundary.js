import { Component } from 'react';

import CrashScreen from '../screens/CrashScreen';

export default class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.crashReporter.reportError(error);
  }

  render() {
    if (this.state.hasCrashed) {
      return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
