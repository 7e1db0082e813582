import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { LICENCE_GROUPS } from './licences.generated';

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  return (
    <ScrollScreen>
      <Text variant="detail" color="textSecondary">
        This app is built on work that other people share freely. Thank you.
      </Text>
      {LICENCE_GROUPS.map(({ title, licences }) => (
        <Section key={title} title={title}>
          <Card variant="list">
            {licences.map(({ name, licenceName, text }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={licenceName}
                onPress={() => navigation.navigate('Licence', { name, text })}
              />
            ))}
          </Card>
        </Section>
      ))}
    </ScrollScreen>
  );
}

export function LicenceScreen({ route }: ScreenProps<'Licence'>) {
  return (
    <ScrollScreen>
      <Card title={route.params.name}>
        <Text variant="caption" color="textSecondary" selectable>
          {route.params.text}
        </Text>
      </Card>
    </ScrollScreen>
  );
}
