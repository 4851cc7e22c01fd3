import { DisclaimerList } from '../components/DisclaimerList';
import { Logo } from '../components/Logo';
import { PageFrame } from '../components/PageFrame';
import { PillButton } from '../components/PillButton';
import { Typography } from '../components/Typography';
import { SIZE } from '../constants/tokens';
import { useDispatch } from '../hooks/useAppContext';
import { commonStrings } from '../i18n/common';
import { disclaimerStrings } from '../i18n/disclaimer';
import { updateSettings } from '../study/settings';

export function FirstLaunchScreen() {
  const dispatch = useDispatch();
  return (
    <PageFrame
      title={commonStrings.appName}
      leading={<Logo size={SIZE.touchTarget} />}
      footer={
        <PillButton
          label={disclaimerStrings.acknowledge}
          onPress={() => dispatch(updateSettings, { disclaimerAck: true })}
        />
      }
    >
      <Typography variant="heading" headingLevel={2}>
        {disclaimerStrings.heading}
      </Typography>
      <DisclaimerList />
    </PageFrame>
  );
}
