import { Card } from './Card.js';
import { ListRow } from './ListRow.js';
import { Section } from './Section.js';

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
