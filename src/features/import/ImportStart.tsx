import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { FetchBacklog } from '../../components/FetchBacklog';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { LAYOUT } from '../../ui/tokens';
import { type Service, SERVICES } from './services';

export function ImportStart({ onPick }: { onPick: () => void }): ReactNode {
  const [service, setService] = useState<Service | null>(null);

  function pick(): void {
    setService(null);
    onPick();
  }
  const pickButton = <Button icon={FolderOpen} label="Choose a file" onPress={pick} />;

  return (
    <Screen title="Import">
      <View style={LAYOUT.block}>
        <Text tone="muted">
          Bring your links from another app, or restore a Read Later backup. You see what the file holds
          before anything is added.
        </Text>
        {pickButton}
      </View>
      <FetchBacklog />
      <Section title="How to get an export">
        {SERVICES.map((service) => (
          <Row
            key={service.name}
            label={service.name}
            value={service.files}
            leadsOn
            onPress={() => setService(service)}
          />
        ))}
      </Section>
      {service && (
        <Sheet title={service.name} onClose={() => setService(null)} footer={pickButton}>
          <View style={LAYOUT.block}>
            <Text>{service.steps}</Text>
            <View>
              <Text variant="strong">What comes along</Text>
              <Text tone="muted">{service.brings}</Text>
            </View>
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
