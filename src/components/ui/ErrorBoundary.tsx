import { Component, type PropsWithChildren } from 'react';
import { messageOf } from '@/helpers/errors.helper';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Placeholder } from './Placeholder';

/** Catches a page that failed to draw. Drawing its children afresh starts at the job list. */
export class ErrorBoundary extends Component<PropsWithChildren, { cause: string | null }> {
  state: { cause: string | null } = { cause: null };

  static getDerivedStateFromError = (error: unknown) => ({ cause: messageOf(error) });

  render() {
    if (this.state.cause === null) return this.props.children;
    return (
      <Placeholder
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Everything you had saved is still on this phone.">
        <Button title="Back to jobs" onPress={() => this.setState({ cause: null })} />
        <Text selectable variant="caption" tone="muted" className="text-center">
          {this.state.cause}
        </Text>
      </Placeholder>
    );
  }
}
