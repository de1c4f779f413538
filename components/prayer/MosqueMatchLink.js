import { translate } from '../../locales/translate';
import ListRow from '../layout/ListRow';

export default function MosqueMatchLink({ onPress }) {
  return (
    <ListRow
      icon="target"
      title={translate('mosqueMatch.title')}
      subtitle={translate('mosqueMatch.summary')}
      onPress={onPress}
    />
  );
}
