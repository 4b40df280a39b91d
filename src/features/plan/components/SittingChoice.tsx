import { Choice } from '@/components/Choice';
import { nextSittings } from '@/domain/plan/examDates';
import { useToday } from '@/features/plan/hooks/useToday';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { strings } from '@/strings';

const { plan: text, when } = strings;
const NO_EXAM = '';

/** The next two sittings, or none. */
export function SittingChoice() {
  const [{ examDate }, change] = useSettings();
  return (
    <Choice
      label={text.exam}
      options={[...nextSittings(useToday()), NO_EXAM]}
      labelOf={(date) => (date ? when.isoDate(date) : text.noExam)}
      chosen={examDate ?? NO_EXAM}
      onPress={(date) => change({ examDate: date || null })}
    />
  );
}
