import { useQuery, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import type { Speaker } from '@/domain/ports/speaker';
import { serviceContext } from '@/hooks/serviceContext';
import { strings } from '@/strings';

export const [SpeakerContext, useSpeaker] = serviceContext<Speaker>();

const VOICE_KEY = ['japaneseVoice'];
const LOOK_AGAIN_MS = 5000;

export function useHasVoice(): boolean {
  const speaker = useSpeaker();
  const { data } = useQuery({
    queryKey: VOICE_KEY,
    queryFn: () => speaker.hasJapaneseVoice(),
    staleTime: Infinity,
    // A voice list can fill late, and the learner may install a voice and come back.
    refetchInterval: ({ state }) => (state.data ? false : LOOK_AGAIN_MS),
  });
  return data ?? false;
}

/** Reads a text aloud, or says how to install a voice. */
export function useSpeak(): (text: string) => void {
  const speaker = useSpeaker();
  const queries = useQueryClient();
  return async (text) => {
    const wasSpoken = await speaker.speak(text).catch(() => false);
    queries.setQueryData(VOICE_KEY, wasSpoken);
    if (!wasSpoken) showToast(strings.item.noVoice);
  };
}
