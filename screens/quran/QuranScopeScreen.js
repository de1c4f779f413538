import { useSelector } from 'react-redux';
import QuranReader from '../../components/quran/reader/QuranReader';
import { selectPortion } from '../../redux/quran/readingPlanSlice';
import { FULL_SCOPE_ID } from '../../utils/quran/scopes';

export default function QuranScopeScreen({ route }) {
  const { scopeId } = route.params;
  const portion = useSelector(selectPortion);
  return <QuranReader key={scopeId} scopeId={scopeId} portion={scopeId === FULL_SCOPE_ID ? portion : null} />;
}
