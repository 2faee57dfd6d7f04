import {useRouteError} from 'react-router';
import {FailureState} from '../../components/State/FailureState';

/** Retry reloads, which also mends a page whose code an upgrade has replaced. */
export function BrokenPage() {
  return (
    <div className="px-4 py-16">
      <FailureState
        error={useRouteError()}
        onRetry={() => window.location.reload()}
      />
    </div>
  );
}
