import EmptyState from '../layout/EmptyState';
import Screen from '../layout/Screen';
import AdhkarReader from './AdhkarReader';

/** An AdhkarReader for a list that is not a daily set and may be empty. `emptyState` is EmptyState props. */
export default function SupplicationReader({ emptyState, ...readerProps }) {
  if (readerProps.entries.length > 0) return <AdhkarReader category="supplication" {...readerProps} />;
  return (
    <Screen title={readerProps.title} onBack={readerProps.onBack}>
      <EmptyState {...emptyState} />
    </Screen>
  );
}
