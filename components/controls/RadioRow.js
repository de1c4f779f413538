import ListRow from '../layout/ListRow';
import Icon from '../ornaments/Icon';

export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      titleVariant={isSelected ? 'bodyBold' : 'body'}
      {...rowProps}
    >
      <Icon name={isSelected ? 'check-circle' : 'circle'} color={isSelected ? 'done' : 'muted'} />
    </ListRow>
  );
}
