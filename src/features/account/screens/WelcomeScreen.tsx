import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Problem } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { type Point, PointList } from '@/components/PointList';
import { View } from '@/components/primitives';
import { Ruby } from '@/components/Ruby';
import { Screen } from '@/components/Screen';
import { useSession } from '@/features/account/hooks/useSession';
import { strings } from '@/strings';

const { welcome } = strings;
const SAMPLE_WORD = [
  [
    { text: '覚', reading: 'おぼ', marked: false },
    { text: 'える', marked: false },
  ],
];
const POINTS: Point[] = [
  { glyph: 'browse', accent: 'primary', text: welcome.content },
  { glyph: 'study', accent: 'amber', text: welcome.rounds },
  { glyph: 'forecast', accent: 'teal', text: welcome.schedule },
];

export function WelcomeScreen() {
  const session = useSession();
  const notice = useStore(session.store, (state) =>
    state.phase === 'signedOut' ? state.notice : undefined,
  );
  const signIn = useMutation({ mutationFn: () => session.signIn() });
  return (
    <Screen
      footer={
        <>
          {notice && <Problem message={welcome.notices[notice]} />}
          <Button
            glyph="mail"
            label={welcome.signIn}
            busy={signIn.isPending}
            onPress={() => signIn.mutate()}
          />
          <Copy variant="secondary" tone="muted" className="text-center">
            {welcome.noPassword}
          </Copy>
        </>
      }
    >
      <View className="grow justify-center gap-8">
        <View className="-rotate-3 self-center">
          <Panel className="items-center px-8 py-8">
            <Ruby words={SAMPLE_WORD} size={52} />
            <Copy tone="muted">{welcome.sampleMeaning}</Copy>
          </Panel>
        </View>
        <View className="gap-1">
          <Copy variant="page" role="heading" className="text-center">
            {strings.common.appName}
          </Copy>
          <Copy tone="muted" className="text-center">
            {welcome.pitch}
          </Copy>
        </View>
        <PointList points={POINTS} />
      </View>
    </Screen>
  );
}
