import { useDispatch, useSelector } from 'react-redux';
import SupplicationReader from '../../components/adhkar/SupplicationReader';
import Button from '../../components/controls/Button';
import { LIMITS } from '../../constants/limits';
import { translate } from '../../locales/translate';
import { selectCustomEntries } from '../../redux/adhkar/customAdhkarSlice';
import { noticeShown } from '../../redux/sessionSlice';

export default function CustomAdhkarScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const entries = useSelector(selectCustomEntries);

  function addDhikr() {
    if (entries.length < LIMITS.customDhikrCount) navigation.navigate('CustomDhikrEditor');
    else dispatch(noticeShown(translate('adhkar.custom.limitReached', { max: LIMITS.customDhikrCount })));
  }

  const addAction = { icon: 'plus', label: translate('adhkar.custom.add'), onPress: addDhikr };
  return (
    <SupplicationReader
      title={translate('adhkar.custom.title')}
      entries={entries}
      initialDhikrId={route.params?.dhikrId}
      onBack={navigation.goBack}
      footer={<Button {...addAction} />}
      emptyState={{
        icon: 'edit-3',
        title: translate('adhkar.custom.emptyTitle'),
        message: translate('adhkar.custom.emptyMessage'),
        action: addAction,
      }}
    />
  );
}
