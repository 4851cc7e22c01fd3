import { Card } from '../components/Card';
import { Column } from '../components/Layout';
import { BulletItem } from '../components/TextList';
import { Typography } from '../components/Typography';
import { settingsStrings, sourceStrings } from '../i18n/settings';
import { Page } from './parts/Page';

export function SourcesScreen() {
  return (
    <Page title={settingsStrings.sources}>
      <Typography tone="secondary">{sourceStrings.intro}</Typography>
      {sourceStrings.groups.map(({ title, items }) => (
        <Card key={title}>
          <Typography variant="section" headingLevel={2}>
            {title}
          </Typography>
          <Column gap="xs">
            {items.map((item) => (
              <BulletItem key={item}>
                <Typography>{item}</Typography>
              </BulletItem>
            ))}
          </Column>
        </Card>
      ))}
      <Typography tone="secondary">{sourceStrings.authorship}</Typography>
    </Page>
  );
}
