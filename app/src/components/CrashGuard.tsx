import { clearCache } from '@/api/savedCache';
import { forgetEntryLink } from '@/navigation/entryLink';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Stands in for a screen that failed to draw, and offers a way back. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  // Saved data may be the cause, so it goes too.
  private startAfresh = () => {
    clearCache();
    forgetEntryLink();
    this.setState({ hasCrashed: false });
  };

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen surface="dark">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          hint="This screen could not be shown. Your leagues, picks and bids are safe on the server."
        >
          <Button label="Back to Home" onPress={this.startAfresh} />
        </EmptyState>
      </Screen>
    );
  }
}
