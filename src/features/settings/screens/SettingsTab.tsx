import Constants from 'expo-constants';

import { Copy } from '@/components/Copy';
import { DrawnLater } from '@/components/DrawnLater';
import { Heading } from '@/components/Heading';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { LEVELS } from '@/domain/content/levels';
import { AccountPanel } from '@/features/account/components/AccountPanel';
import { LevelDownloadRow } from '@/features/decks/components/LevelDownloadRow';
import { ReminderSettings } from '@/features/settings/components/ReminderSettings';
import { StudySettings } from '@/features/settings/components/StudySettings';
import { WidgetSettings } from '@/features/settings/components/WidgetSettings';
import { AwaitingSchedule } from '@/features/sync/components/AwaitingSchedule';
import { SyncPanel } from '@/features/sync/components/SyncPanel';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const { settings: text, downloads } = strings;

export function SettingsTab() {
  // An edit made before the account's settings arrive would overwrite them with the defaults.
  const hasSettings = useLearner(({ profile }) => profile.hasSchedule);
  return (
    <Screen inTabs takesTyping>
      <Heading title={text.title} />
      {hasSettings ? (
        <>
          <Section title={text.study}>
            <StudySettings />
          </Section>
          <Section title={text.reminder}>
            <ReminderSettings />
          </Section>
          <DrawnLater>
            <Section title={text.widgets}>
              <WidgetSettings />
            </Section>
            <Section title={downloads.title}>
              <Panel>
                {LEVELS.map((level) => (
                  <LevelDownloadRow key={level} level={level} removable />
                ))}
                <Copy variant="secondary" tone="muted">
                  {downloads.keepsProgress}
                </Copy>
              </Panel>
            </Section>
          </DrawnLater>
        </>
      ) : (
        <AwaitingSchedule />
      )}
      <DrawnLater>
        <Section title={text.sync}>
          <SyncPanel />
        </Section>
        <Section title={strings.account.title}>
          <AccountPanel />
        </Section>
        <Copy variant="caption" tone="muted" className="text-center">
          {text.version(Constants.expoConfig?.version ?? '')}
        </Copy>
      </DrawnLater>
    </Screen>
  );
}
