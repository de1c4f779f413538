import { StyleSheet } from 'react-native';
import Icon from '../ornaments/Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
