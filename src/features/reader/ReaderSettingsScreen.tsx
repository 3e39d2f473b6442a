import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hairline } from '../../ui/Hairline';
import { Screen } from '../../ui/Screen';
import { AppearanceControls } from './AppearanceControls';
import { SamplePage } from './SamplePage';

export function ReaderSettingsScreen(): ReactNode {
  return (
    <Screen title="Reader defaults">
      <View style={styles.sample}>
        <SamplePage label="Sample text" />
        <Hairline />
      </View>
      <AppearanceControls />
    </Screen>
  );
}

const styles = StyleSheet.create({ sample: { flexGrow: 1, minHeight: 160, marginBottom: 12 } });
