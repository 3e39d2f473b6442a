import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileDown from 'lucide-react-native/icons/file-down';
import Pin from 'lucide-react-native/icons/pin';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bookmarklet } from '../../platform/Bookmarklet';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { LAYOUT } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

const TITLE = 'Save from other apps';

export function SavingHelpScreen(): ReactNode {
  const { colors } = useTheme();
  if (!Bookmarklet) {
    return (
      <Screen title={TITLE}>
        <Row
          icon={Share}
          label="Share"
          detail="In any app, tap Share and choose Read Later. It takes links, text, pictures, videos and files."
        />
        <Row
          icon={Pin}
          label="Keep it in reach"
          detail="If Read Later is not in the list, tap More. There you can also move it to the front."
        />
        <Row icon={ClipboardPaste} label="Copy a link" detail="Then tap Paste link on the Dashboard." />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE}>
      <Section title="From any web page">
        <View style={LAYOUT.block}>
          <Text>Drag this button to your bookmarks bar. Then click it on a page that you want to keep.</Text>
          <Bookmarklet label="Read Later" color={colors.background} backgroundColor={colors.accent} />
        </View>
      </Section>
      <Section title="From anywhere else">
        <Row
          icon={ClipboardPaste}
          label="Paste"
          detail="Copy a link, some text or a picture, and paste it anywhere in this window."
        />
        <Row icon={FileDown} label="Drop" detail="Drag links or files onto this window." />
        <Row
          icon={Share}
          label="Share"
          detail="Install Read Later from your browser’s menu. Where the system allows it, other apps can then share to it."
        />
      </Section>
    </Screen>
  );
}
