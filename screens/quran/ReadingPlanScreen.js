import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog';
import ListRow from '../../components/layout/ListRow';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import { formatPage } from '../../components/quran/labels';
import PageReachedDialog from '../../components/quran/plan/PageReachedDialog';
import PlanForm from '../../components/quran/plan/PlanForm';
import PlanStatus from '../../components/quran/plan/PlanStatus';
import { useOpenReader } from '../../hooks/quran/useOpenReader';
import { translate } from '../../locales/translate';
import {
  planRemoved,
  selectNextPage,
  selectPortion,
  selectReadingPlan,
  startPlan,
} from '../../redux/quran/readingPlanSlice';
import { relocateFullScope } from '../../redux/quran/readingThunks';
import { selectToday } from '../../redux/sessionSlice';
import { FULL_SCOPE_ID } from '../../utils/quran/scopes';
import { getPageRange } from '../../utils/quran/verseReference';

export default function ReadingPlanScreen({ navigation }) {
  const dispatch = useDispatch();
  const openReader = useOpenReader();
  const today = useSelector(selectToday);
  const plan = useSelector(selectReadingPlan);
  const portion = useSelector(selectPortion);
  const nextPage = useSelector(selectNextPage);
  const [isEditing, setIsEditing] = useState(false);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const isFormShown = !plan || isEditing;

  function handleStart(period) {
    dispatch(startPlan(period));
    setIsEditing(false);
  }

  return (
    <Screen title={translate('quran.plan.title')} onBack={navigation.goBack}>
      {isFormShown ? (
        <PlanForm today={today} nextPage={nextPage} onStart={handleStart} />
      ) : (
        <PlanStatus
          plan={plan}
          portion={portion}
          today={today}
          onRead={() => openReader({ scopeId: FULL_SCOPE_ID })}
        />
      )}
      {isEditing && (
        <Button variant="secondary" label={translate('common.cancel')} onPress={() => setIsEditing(false)} />
      )}
      <Section note={translate('quran.plan.pageReachedNote')}>
        <ListRow
          icon="book"
          title={translate('quran.plan.pageReached')}
          subtitle={formatPage(nextPage)}
          onPress={() => setDialogName('page')}
        />
      </Section>
      {!isFormShown && (
        <Section>
          <ListRow icon="edit-2" title={translate('quran.plan.change')} onPress={() => setIsEditing(true)} />
          <ListRow
            icon="bell"
            title={translate('quran.plan.reminder')}
            onPress={() => navigation.navigate('Reminders')}
          />
          <ListRow
            icon="x-circle"
            title={translate('quran.plan.remove')}
            onPress={() => setDialogName('remove')}
          />
        </Section>
      )}
      {dialogName === 'page' && (
        <PageReachedDialog
          initialPage={nextPage}
          onSave={(page) => dispatch(relocateFullScope(getPageRange(page).first))}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'remove' && (
        <ConfirmDialog
          title={translate('quran.plan.removeTitle')}
          message={translate('quran.plan.removeMessage')}
          confirmLabel={translate('quran.plan.remove')}
          onConfirm={() => dispatch(planRemoved())}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
