import { disclaimerStrings } from '../i18n/disclaimer';
import { ListCard } from './Card';
import { ListRow } from './ListRow';
import { Typography } from './Typography';

const NOTICES = [
  { icon: 'school-outline', ...disclaimerStrings.independence },
  { icon: 'map-outline', ...disclaimerStrings.stateRules },
  { icon: 'information-circle-outline', ...disclaimerStrings.noGuarantee },
] as const;

export function DisclaimerList() {
  return (
    <ListCard>
      {NOTICES.map(({ icon, title, text }) => (
        <ListRow key={title} icon={icon} title={title}>
          <Typography tone="secondary">{text}</Typography>
        </ListRow>
      ))}
    </ListCard>
  );
}
