import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

/** `facts` is a list of `{ icon, title, text }`. */
export function FactList({ title, facts }) {
  return (
    <Section title={title}>
      <Card>
        {facts.map((fact) => (
          <ListRow key={fact.title} icon={fact.icon} title={fact.title} subtitle={fact.text} />
        ))}
      </Card>
    </Section>
  );
}
