import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Problem } from '@/components/Notice';
import { NumberRow } from '@/components/NumberRow';
import { Panel } from '@/components/Panel';
import { SwitchRow } from '@/components/SwitchRow';
import { useReminder } from '@/features/reminder/hooks/useReminder';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { strings } from '@/strings';

const text = strings.settings;

export function ReminderSettings() {
  const reminder = useReminder();
  const permission = useStore(reminder.permission);
  const [{ reminderEnabled, reminderHour }, change] = useSettings();
  const [wasRefused, setWasRefused] = useState(false);
  // A browser has no permission to ask for: there the switch only sets what the phone does.
  const isAllowed = permission === 'granted' || permission === 'unsupported';
  // Start-up puts this off, and Settings may be the first screen.
  useEffect(() => void reminder.readPermission().catch(() => undefined), [reminder]);

  const toggle = async (isOn: boolean): Promise<void> => {
    if (!isOn || isAllowed || (await reminder.askPermission())) change({ reminderEnabled: isOn });
    else setWasRefused(true);
  };

  return (
    <Panel>
      {permission === 'unsupported' && (
        <Copy variant="secondary" tone="muted">
          {text.reminderOnPhone}
        </Copy>
      )}
      <SwitchRow
        label={text.reminderSwitch}
        detail={text.reminderDetail}
        value={reminderEnabled && isAllowed}
        onChange={toggle}
      />
      {!isAllowed && (wasRefused || (reminderEnabled && permission === 'denied')) && (
        <>
          <Problem message={text.reminderDenied} />
          <Button
            compact
            look="tinted"
            label={text.openSystemSettings}
            onPress={() => openSettings()}
          />
        </>
      )}
      <NumberRow
        label={text.reminderHour}
        detail={text.reminderAt(reminderHour)}
        value={reminderHour}
        max={23}
        onChange={(hour) => change({ reminderHour: hour })}
      />
    </Panel>
  );
}
