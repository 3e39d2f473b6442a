import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SandboxedPage } from '../../platform/SandboxedPage';
import { PAGE_HTML } from '../../reader-page/generated/page';
import { Hairline } from '../../ui/Hairline';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/use-theme';
import { AppearanceControls } from './AppearanceControls';
import { type Page, useLook, useSent } from './use-page';

const SAMPLE = {
  language: 'en',
  html: `<p>The train had left the last suburb behind when she opened the article she had saved in
    <em>March</em>. There was no signal out here, and for once that did not matter.</p>
    <p>Fields went by, then a river, then more fields. She looked up only when the trolley came.</p>`,
};

export function ReaderSettingsScreen(): ReactNode {
  const [page, setPage] = useState<Page>(null);
  const hasFont = useLook(page, { top: 0, bottom: 0, side: 0 }, SAMPLE.html);
  useSent(
    page,
    hasFont ? { type: 'article', article: SAMPLE, place: { offset: 0, progress: 0 } } : undefined,
  );
  return (
    <Screen title="Reader defaults">
      <View style={styles.sample}>
        <SandboxedPage
          html={PAGE_HTML}
          label="Sample text"
          backgroundColor={useTheme().colors.background}
          onReady={setPage}
          onMessage={() => {}}
        />
        <Hairline />
      </View>
      <AppearanceControls />
    </Screen>
  );
}

const styles = StyleSheet.create({ sample: { flexGrow: 1, minHeight: 160, marginBottom: 12 } });
