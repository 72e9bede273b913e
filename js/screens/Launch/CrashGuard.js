import {Component} from 'react';
import {Setback} from './Setback';
import {WORDING} from './Wording';

// A class, because React has no hook for catching a render error.
export class CrashGuard extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  render() {
    return this.state.crashed ? (
      <Setback wording={WORDING.crashed} onRetry={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}
