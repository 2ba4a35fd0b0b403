import { DeleteDataCard } from '../components/settings/DeleteDataCard.js';
import { HealthSection } from '../components/settings/HealthSection.js';
import { PlusSection } from '../components/settings/PlusSection.js';
import { ProfileCard } from '../components/settings/ProfileCard.js';
import { UnitsSection } from '../components/settings/UnitsSection.js';
import { Card } from '../components/ui/Card.js';
import { Columns } from '../components/ui/Columns.js';
import { ListRow } from '../components/ui/ListRow.js';
import { Screen } from '../components/ui/Screen.js';
import { Section } from '../components/ui/Section.js';

export function SettingsScreen({ navigation }) {
  return (
    <Screen title="Settings" isFullWidth>
      <Columns
        first={
          <>
            <ProfileCard onPress={() => navigation.navigate('Profile')} />
            <UnitsSection />
            <HealthSection />
          </>
        }
        second={
          <>
            <PlusSection />
            <Section title="Safety and privacy">
              <Card>
                <ListRow
                  icon="shield-alert-outline"
                  title="Safety disclaimer"
                  onPress={() => navigation.navigate('Disclaimer')}
                />
                <ListRow
                  icon="information-outline"
                  title="About Trailkin"
                  subtitle="What is shared, map credits, version"
                  onPress={() => navigation.navigate('About')}
                />
              </Card>
              <DeleteDataCard />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
