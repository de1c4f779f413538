import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import ClockControls from './ClockControls';
import CompassControls from './CompassControls';
import LocationControls from './LocationControls';
import NotificationControls from './NotificationControls';
import SeedControls from './SeedControls';

export default function DevPanel({ services, onRestart }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View dir="ltr" style={styles.container}>
      {isOpen && (
        <ScrollView style={styles.panel}>
          <SeedControls services={services} onRestart={onRestart} />
          <ClockControls clock={services.clock} />
          <LocationControls locationProvider={services.locationProvider} />
          <NotificationControls services={services} onRestart={onRestart} />
          <CompassControls compass={services.compass} />
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.handleText}>{isOpen ? '‹' : '›'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 70,
    bottom: 70,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: { width: 270, maxHeight: '100%', backgroundColor: '#222' },
  handle: { width: 14, paddingVertical: 18, alignItems: 'center', backgroundColor: '#222' },
  handleText: { color: '#fff' },
});
