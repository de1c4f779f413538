import { StyleSheet } from 'react-native';
import { LIMITS } from '../../constants/limits';
import { SPACE } from '../../constants/scales';
import TextField from './TextField';

export default function SearchField({ label, ...inputProps }) {
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LIMITS.searchQueryLength}
      style={styles.field}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACE.md, marginHorizontal: SPACE.md, marginBottom: SPACE.xs },
});
