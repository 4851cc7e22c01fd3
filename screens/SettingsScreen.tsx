import { ListCard } from '../components/Card';
import { ChoiceGroup } from '../components/ChoiceGroup';
import { Deferred } from '../components/Deferred';
import { ListRow } from '../components/ListRow';
import { SectionTitle } from '../components/SectionTitle';
import { Toggle } from '../components/Toggle';
import { useBank, useDispatch } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLearner } from '../hooks/useLearner';
import { planStrings } from '../i18n/coach';
import { commonStrings } from '../i18n/common';
import { disclaimerStrings } from '../i18n/disclaimer';
import { settingsStrings } from '../i18n/settings';
import { XP_REWARDS } from '../study/activity';
import { DAILY_GOALS } from '../study/learner';
import { updateSettings } from '../study/settings';
import { describePlan } from './parts/describePlan';
import { Page } from './parts/Page';
import { ProgressSettings } from './parts/ProgressSettings';

const GOAL_CHOICES = DAILY_GOALS.map((value) => ({ value, label: String(value) }));

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const bank = useBank();
  const dispatch = useDispatch();
  const { settings } = useLearner().learner;

  return (
    <Page title={commonStrings.drawer.Settings}>
      <SectionTitle title={settingsStrings.study} />
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={planStrings.title}
          caption={describePlan(settings, bank).join(' · ')}
          onPress={() => navigation.navigate('StudyPlan')}
        />
        <ListRow
          icon="flag-outline"
          title={settingsStrings.dailyGoal}
          caption={settingsStrings.dailyGoalCaption(XP_REWARDS.dailyGoal)}
        >
          <ChoiceGroup
            label={settingsStrings.dailyGoal}
            choices={GOAL_CHOICES}
            selectedValue={settings.dailyGoal}
            onSelect={(dailyGoal) => dispatch(updateSettings, { dailyGoal })}
          />
        </ListRow>
        <ListRow
          role="switch"
          aria-checked={settings.sound}
          icon="volume-high-outline"
          title={settingsStrings.sound}
          caption={settingsStrings.soundCaption}
          trailing={<Toggle isOn={settings.sound} />}
          onPress={() => dispatch(updateSettings, { sound: !settings.sound })}
        />
      </ListCard>
      <ProgressSettings />
      <Deferred>
        <SectionTitle title={settingsStrings.about} />
        <ListCard>
          <ListRow
            icon="shield-checkmark-outline"
            title={disclaimerStrings.title}
            caption={settingsStrings.disclaimerCaption}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListRow
            icon="library-outline"
            title={settingsStrings.sources}
            caption={settingsStrings.sourcesCaption}
            onPress={() => navigation.navigate('Sources')}
          />
          <ListRow
            icon="information-circle-outline"
            title={settingsStrings.contentVersion}
            caption={settings.contentVersion}
          />
        </ListCard>
      </Deferred>
    </Page>
  );
}
